/** The form in which codes, job numbers, e-mails and references are compared. */
export const keyOf = (text: string): string => text.normalize('NFKC').trim().toLowerCase();
