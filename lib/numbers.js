export const totalOf = (items, measure = (item) => item) =>
  items.reduce((total, item) => total + measure(item), 0);

export const clamp = (value, least, most) => Math.min(Math.max(value, least), most);
