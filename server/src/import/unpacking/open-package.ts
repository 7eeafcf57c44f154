import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { Refusal } from '@pestwork/core';
import { unzipSync } from 'fflate';
import { attribute, elements, plainXml } from './xml';

const MOST_UNZIPPED_BYTES = 80 * 1024 * 1024;

const ZIP_SIGNATURE = Buffer.from('PK');
const OLE_SIGNATURE = Buffer.from('d0cf11e0', 'hex');
const ENCRYPTED_STREAM = Buffer.from('EncryptedPackage', 'utf16le');

const startsWith = (file: Buffer, signature: Buffer) => file.subarray(0, signature.length).equals(signature);

function refuseOtherFormats(file: Buffer) {
  if (file.length === 0) throw new Refusal('file_empty');
  if (startsWith(file, ZIP_SIGNATURE)) return;
  if (startsWith(file, OLE_SIGNATURE)) {
    throw new Refusal(file.includes(ENCRYPTED_STREAM) ? 'file_protected' : 'file_is_xls');
  }
  const looksDelimited = /^[\t\r\n -\xff]*[,;\t][\t\r\n -\xff]*$/.test(file.toString('latin1', 0, 500));
  throw new Refusal(looksDelimited ? 'file_is_csv' : 'file_not_xlsx');
}

/** Part names are addresses, in which case does not matter. */
const partName = (target: string, folder = '/') =>
  posix.resolve('/', folder, unescape(target.trim()).replaceAll('\\', '/')).toLowerCase();

/** An Office file's parts. They may have any names: each is found through the relationships of another. */
export function openPackage(file: Buffer) {
  refuseOtherFormats(file);
  let unzippedBytes = 0;

  /** Empty for a part that is not there. */
  function read(wanted: string | undefined) {
    const [bytes] = Object.values(
      unzipSync(file, {
        filter({ name, originalSize }) {
          if (partName(name) !== wanted) return false;
          unzippedBytes += originalSize;
          if (unzippedBytes > MOST_UNZIPPED_BYTES) throw new Refusal('file_too_complex');
          return true;
        },
      }),
    );
    return bytes ? plainXml(bytes) : '';
  }

  function relationshipsOf(name: string) {
    const { dir, base } = posix.parse(name);
    return elements(read(posix.join(dir, '_rels', `${base}.rels`)), 'Relationship').map((link) => ({
      id: attribute(link, 'Id'),
      kind: posix.basename(attribute(link, 'Type') ?? ''),
      part: partName(attribute(link, 'Target') ?? '', dir),
    }));
  }

  return { read, relationshipsOf };
}
