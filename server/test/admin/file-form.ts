export function fileForm(content: string | Uint8Array) {
  const form = new FormData();
  form.set("file", new Blob([Buffer.from(content)]), "file");
  return form;
}
