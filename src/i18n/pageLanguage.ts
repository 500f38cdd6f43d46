/** Only a web page declares its language. */
export const declareLanguage: (code: string) => void = () => {};
