import { FREE_LIMITS } from '../../config/premium';

const { actionsPerDay, transcriptionSeconds } = FREE_LIMITS;
const minutes = transcriptionSeconds / 60;

export const premium = {
  title: 'Sheaf Premium',
  reasons: {
    actions: `You have used today’s ${actionsPerDay} free watermark and compress actions. You get ${actionsPerDay} more tomorrow.`,
    transcription: `Free transcription covers the first ${minutes} minutes of a recording.`,
  },
  pitch: 'Scanning, importing, QR and cleanup are always free.',
  benefits: {
    actions: 'Unlimited watermarks and compression',
    transcription: 'Transcripts of any length',
  },
  plan: 'Plan',
  plans: { weekly: 'Weekly', yearly: 'Yearly' },
  prices: { weekly: (price) => `${price} a week`, yearly: (price) => `${price} a year` },
  noStore: 'No real store is connected. These prices are samples, and nothing is charged.',
  subscribe: 'Subscribe',
  restore: 'Restore',
  active: 'Premium is active',
  alreadySubscribed: (plan) => `You already have the ${plan} plan.`,
  nothingToRestore: 'No subscription was found to restore.',
  storeUnavailable: 'Store unavailable, try again.',
  actionsLeft: (count) => `${count} of ${actionsPerDay} free actions left today`,
};
