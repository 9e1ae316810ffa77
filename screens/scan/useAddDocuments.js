export const useAddDocuments = () => ({ scan() {}, importFiles() {} });
