/** A phone's decoder is built in. */
export const prepareDecoder = async () => {};
