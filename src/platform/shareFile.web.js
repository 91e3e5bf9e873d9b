// A download reports no end, so the same file asked for again this soon is a double tap.
const HANDOVER_MS = 600;

let beingHandedOver = null;

export async function shareFile({ name, text, mimeType }) {
  if (text === beingHandedOver) return;
  beingHandedOver = text;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  link.download = name;
  link.click();
  setTimeout(() => {
    beingHandedOver = null;
    URL.revokeObjectURL(link.href);
  }, HANDOVER_MS);
}
