/** With no time given, it waits just long enough for the screen to draw and a tap on Cancel to arrive. */
export const pause = (milliseconds = 0) => new Promise((resolve) => setTimeout(resolve, milliseconds));
