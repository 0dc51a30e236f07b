// What can go wrong between the server and the app. The phone tests and the browser tests both run this table.
import { readFileSync } from 'node:fs';
import { zipOf } from '../packs';
import { newPack, noise, PADDING_FILE, repack, withDatabase } from './bundles';
import { holdBody, passOn, type Host, type Interference } from './host';

export interface Fault {
  name: string;
  message: RegExp;
  /** Called while the host serves `newPack`. */
  arrange(host: Host): void;
  /** The same zip is refused as a file, in the same words. */
  badZip?: () => string;
}

const LOGIN_PAGE = '<!doctype html><title>Hotel Wi-Fi</title><form>Room number</form>';

const answerWith =
  (status: number, type = 'text/plain', body = 'No'): Interference =>
  ({ response }) =>
    response.writeHead(status, { 'Content-Type': type, 'Content-Length': body.length }).end(body);

/** Sends half of the bundle and then nothing. `cut` ends the connection that is waiting. */
export function stallHalfway(host: Host): { half: number; cut(): void } {
  const half = Math.floor(readFileSync(zipOf(newPack())).length / 2);
  const stall = { half, cut: () => {} };
  host.interfere.bundle = async (exchange) => {
    stall.cut = () => void exchange.response.destroy();
    exchange.response.write((await holdBody(exchange)).subarray(0, half));
  };
  return stall;
}

export const ignoreRange: Interference = (exchange) => passOn(exchange, {});

function onTheWire(name: string, message: RegExp, interfere: Host['interfere']): Fault {
  return { name, message, arrange: (host) => void (host.interfere = { ...interfere }) };
}

function inTheManifest(name: string, message: RegExp, manifest: Parameters<typeof repack>[1]['manifest']): Fault {
  return { name, message, arrange: (host) => host.publish(repack(newPack(), { manifest })) };
}

function inTheZip(name: string, message: RegExp, change: Parameters<typeof repack>[1]): Fault {
  const pack = (): string => repack(newPack(), change);
  return { name, message, arrange: (host) => host.publish(pack()), badZip: () => zipOf(pack()) };
}

/** Makes the zip's table of contents say that the padding unpacks to ten bytes. */
export function understateSize(zip: Buffer): Buffer {
  const entry = zip.lastIndexOf(PADDING_FILE) - 46;
  zip.writeUInt32LE(10, entry + 24);
  return zip;
}

function flipMiddleByte(bytes: Buffer): Buffer {
  bytes[bytes.length >> 1]! ^= 0xff;
  return bytes;
}

const USER_VERSION_OFFSET = 60;

export const FAULTS: Fault[] = [
  onTheWire('404 for the manifest', /HTTP 404/, { manifest: answerWith(404) }),
  onTheWire('500 for the manifest', /HTTP 500/, { manifest: answerWith(500) }),
  onTheWire('404 for the bundle', /HTTP 404/, { bundle: answerWith(404) }),
  onTheWire('500 for the bundle', /HTTP 500/, { bundle: answerWith(500) }),
  onTheWire('a login page in place of the manifest', /web page.*sign in/, {
    manifest: answerWith(200, 'text/html', LOGIN_PAGE),
  }),
  onTheWire('a login page in place of the bundle', /web page.*sign in/, {
    bundle: answerWith(200, 'text/html', LOGIN_PAGE),
  }),
  onTheWire('a manifest that is not JSON', /not JSON/, {
    manifest: answerWith(200, 'application/json', '{"version":'),
  }),
  onTheWire('a manifest without end', /far too long/, {
    manifest: ({ response }) => response.write(' '.repeat(1_000_000)),
  }),
  onTheWire('a byte changed on the way', /checksum does not match/, {
    bundle: async (exchange) => exchange.response.end(flipMiddleByte(await holdBody(exchange))),
  }),
  onTheWire('a download that runs past its size', /wrong size/, {
    bundle: ({ response }) => response.write(noise('endless', 1_000_000)),
  }),
  {
    name: 'a bundle replaced after its manifest was read',
    message: /changed on the server/,
    arrange(host) {
      const replacement = repack(newPack(), { files: (files) => ({ ...files, 'late.txt': noise('late', 10) }) });
      host.interfere.bundle = (exchange) => {
        host.publish(replacement);
        return passOn(exchange);
      };
    },
  },
  inTheManifest('a wrong checksum', /checksum does not match/, () => ({ checksum: `sha256:${'0'.repeat(64)}` })),
  inTheManifest('a size too large', /wrong size/, ({ sizeBytes }) => ({ sizeBytes: sizeBytes + 1 })),
  inTheManifest('a size too small', /wrong size/, ({ sizeBytes }) => ({ sizeBytes: sizeBytes - 1 })),
  inTheManifest('a size past the limit', /limit of 2.0 GB/, () => ({ sizeBytes: 3e9 })),
  inTheManifest('more bytes than the manifest declares', /more bytes than it declares/, () => ({
    unpackedBytes: 1000,
  })),
  inTheManifest('a newer schemaVersion', /newer version of the app/, ({ schemaVersion }) => ({
    schemaVersion: schemaVersion + 1,
  })),
  inTheManifest('a manifest with no checksum', /"checksum" is missing/, () => ({ checksum: undefined })),
  inTheManifest('a bundle address that is not on the web', /not a web address/, () => ({ url: 'data:,bundle' })),
  inTheManifest("another pack's id", /belongs to another pack/, () => ({ packId: 'dunes' })),
  inTheZip('a cut zip', /not a whole, readable zip/, { zip: (zip) => zip.subarray(0, zip.length - 500) }),
  inTheZip('a damaged entry', /not a whole, readable zip/, { zip: flipMiddleByte }),
  inTheZip('a zip with no database', /no game database/, { files: () => ({ 'notes.txt': noise('notes', 10) }) }),
  inTheZip('an entry that points outside the folder', /"..\/..\/escaped.txt" points outside/, {
    files: (files) => ({ ...files, '../../escaped.txt': noise('escaped', 10) }),
  }),
  inTheZip('more bytes than the zip declares', /more bytes than it declares/, { zip: understateSize }),
  inTheZip(
    'a database that is not one',
    /database can't be used: it is damaged/,
    withDatabase(() => noise('junk', 8192)),
  ),
  inTheZip(
    'a cut database',
    /database can't be used: it is damaged/,
    withDatabase((database) => database.subarray(0, 8192)),
  ),
  inTheZip(
    'a database of a newer schemaVersion',
    /newer version of the app/,
    withDatabase((database) => {
      database.writeUInt32BE(database.readUInt32BE(USER_VERSION_OFFSET) + 1, USER_VERSION_OFFSET);
      return database;
    }),
  ),
];
