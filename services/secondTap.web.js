// A browser counts clicks itself, by the user's own double-click speed.
export const isSecondTap = (click) => click.detail > 1;
