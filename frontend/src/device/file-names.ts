/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_NAME_CHARACTERS = 60;

/** Any text as a folder name, distinct for distinct texts. */
export function folderName(text: string): string {
  return text.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/** A user's file name made safe for a path. It is cut from the front, because the extension gives the type. */
export function safeFileName(name: string): string {
  const plain = name.replace(/[\u0000-\u001f\\/:*?"<>|#%[\]{}^`]/g, '_');
  return (
    [...plain]
      .slice(-MAX_NAME_CHARACTERS)
      .join('')
      .replace(/^[.\s]+/, '') || 'file'
  );
}
