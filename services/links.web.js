// expo-linking would replace the app with the linked page.
export const openLink = async (url) => void window.open(url, '_blank', 'noopener,noreferrer');
