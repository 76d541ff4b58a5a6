let address = '';

export const discardExport = async () => URL.revokeObjectURL(address);

/** Downloads a JSON file. */
export async function handOverExport(name, text) {
  await discardExport();
  address = URL.createObjectURL(new Blob([text], {type: 'application/json'}));
  const link = document.createElement('a');
  Object.assign(link, {href: address, download: name}).click();
}
