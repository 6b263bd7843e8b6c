import {sha256} from '@noble/hashes/sha2.js';
import {keccak_256} from '@noble/hashes/sha3.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {createBase58check} from '@scure/base';
import * as v from 'valibot';
import {problem} from '../language';
import {networkOf} from '../rules/payouts';
import {tidy} from './text';

const TRON_VERSION_BYTE = 0x41;

/** USDT's contract, which wallets show beside the user's own address, and each network's zero address. */
const NOT_WALLETS = [
  'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t',
  'T9yD14Nj9j7xAB4dbGeiX9h8unkKHxuWwb',
  '0xdAC17F958D2ee523a2206206994597C13D831ec7',
  '0x0000000000000000000000000000000000000000',
];

const isTron = (address: string) => networkOf(address) === 'trc20';

const passesBase58check = (address: string) => {
  try {
    return createBase58check(sha256).decode(address)[0] === TRON_VERSION_BYTE;
  } catch {
    return false;
  }
};

/** EIP-55: the hash of an address says which of its letters are capitals. */
const withChecksumCase = (address: string) => {
  const hex = address.slice(2).toLowerCase();
  const hash = bytesToHex(keccak_256(utf8ToBytes(hex)));
  return `0x${hex.replace(/[a-f]/g, (letter, at: number) =>
    hash.charAt(at) >= '8' ? letter.toUpperCase() : letter,
  )}`;
};

// An address in one case carries no checksum.
const passesEip55 = (address: string) =>
  !/[a-f]/.test(address) ||
  !/[A-F]/.test(address) ||
  address === withChecksumCase(address);

export const usdtAddress = v.pipe(
  v.string(),
  v.transform(typed => tidy(typed).replace(/\s/g, '').replace(/^0X/, '0x')),
  v.check(
    address => networkOf(address) !== null,
    problem(
      'O endereço começa com T (TRC-20) ou 0x (ERC-20).',
      'An address starts with T (TRC-20) or 0x (ERC-20).',
    ),
  ),
  v.check(
    address => !isTron(address) || address.length === 34,
    problem(
      'Um endereço TRC-20 tem 34 caracteres.',
      'A TRC-20 address has 34 characters.',
    ),
  ),
  v.check(
    address => isTron(address) || /^0x[\da-f]{40}$/i.test(address),
    problem(
      'Um endereço ERC-20 tem 0x e mais 40 caracteres, de 0 a 9 e de A a F.',
      'An ERC-20 address has 0x and 40 characters, 0 to 9 and A to F.',
    ),
  ),
  v.check(
    address => (isTron(address) ? passesBase58check : passesEip55)(address),
    problem(
      'Há um erro de digitação neste endereço. Copie-o de novo da sua carteira.',
      'This address has a typo: its checksum fails. Copy it again from your wallet.',
    ),
  ),
  v.transform(address =>
    isTron(address) ? address : withChecksumCase(address),
  ),
  v.check(
    address => !NOT_WALLETS.includes(address),
    problem(
      'Este endereço não é de uma carteira, e o dinheiro se perderia. Copie o que aparece em “Receber”.',
      'This is not a wallet, and the money would be lost. Copy the address under “Receive”.',
    ),
  ),
);
