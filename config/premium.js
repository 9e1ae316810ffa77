// What a free user gets. Premium lifts every limit here.
export const FREE_LIMITS = {
  actionsPerDay: 3,
  transcriptionSeconds: 3 * 60,
};

// Shown until a real store supplies its own prices.
export const SAMPLE_PLANS = [
  { id: 'weekly', price: '$2.99', term: { weeks: 1 } },
  { id: 'yearly', price: '$29.99', term: { years: 1 } },
];
