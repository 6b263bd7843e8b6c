type BrCode = {
  chargeId: string;
  amountCents: number;
  merchant: string;
  town: string;
};

const field = (id: string, value: string) =>
  `${id}${String(value.length).padStart(2, '0')}${value}`;

const ascii = (text: string, length: number) =>
  text
    .normalize('NFD')
    .replace(/[^ -~]/g, '')
    .toUpperCase()
    .slice(0, length);

/** CRC-16/CCITT-FALSE, as four hex digits. */
const crc16 = (text: string) => {
  let crc = 0xffff;
  for (const byte of Buffer.from(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) {
      crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
};

/** A well-formed Pix copy-and-paste code. No bank can pay it: `.invalid` never resolves. */
export const brCode = ({chargeId, amountCents, merchant, town}: BrCode) => {
  const body = [
    field('00', '01'),
    field('01', '12'),
    field(
      '26',
      field('00', 'br.gov.bcb.pix') +
        field('25', `pix.vairolar.invalid/qr/${chargeId}`),
    ),
    field('52', '0000'),
    field('53', '986'),
    field('54', (amountCents / 100).toFixed(2)),
    field('58', 'BR'),
    field('59', ascii(merchant, 25)),
    field('60', ascii(town, 15)),
    field('62', field('05', '***')),
    '6304',
  ].join('');
  return body + crc16(body);
};
