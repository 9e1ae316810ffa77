export const useFreeLimit = () => (proceed) => proceed();
