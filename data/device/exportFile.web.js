let offeredUrl = '';

export const discardExportFile = async () => URL.revokeObjectURL(offeredUrl);

export async function offerExportFile(name, json) {
  await discardExportFile();
  offeredUrl = URL.createObjectURL(
    new Blob([json], {type: 'application/json'}),
  );
  const link = document.createElement('a');
  Object.assign(link, {download: name, href: offeredUrl}).click();
}
