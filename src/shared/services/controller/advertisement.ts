import { plateSchema } from '@wegbaken/contracts/plate';
import type { BleAdvertisement } from '../../types/bleTransport';

const COMPANY_ID_LENGTH = 2;
const MAX_PLATE_LENGTH = 11;
/** The data of one field in a 31-byte scan response. */
const MAX_LOCAL_NAME_LENGTH = 29;

function parseName(localName: string | null): string | null {
  const printableCharacters = Array.from(localName ?? '').filter(
    character => character >= ' ',
  );
  const name = printableCharacters
    .slice(0, MAX_LOCAL_NAME_LENGTH)
    .join('')
    .trim();
  return name === '' ? null : name;
}

function parsePlate(manufacturerData: Uint8Array | null): string | null {
  if (
    manufacturerData === null ||
    manufacturerData.length < COMPANY_ID_LENGTH ||
    manufacturerData.length > COMPANY_ID_LENGTH + MAX_PLATE_LENGTH
  ) {
    return null;
  }
  const plate = String.fromCharCode(
    ...manufacturerData.subarray(COMPANY_ID_LENGTH),
  );
  return plate === '' || plateSchema.safeParse(plate).data === plate
    ? plate
    : null;
}

/**
 * A field is null when the packet does not carry a valid value.
 * `linkedPlate` is empty when the controller advertises that it has no plate.
 */
export function parseAdvertisement(advertisement: BleAdvertisement): {
  name: string | null;
  linkedPlate: string | null;
} {
  return {
    name: parseName(advertisement.localName),
    linkedPlate: parsePlate(advertisement.manufacturerData),
  };
}
