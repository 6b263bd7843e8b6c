import type pg from 'pg';
import type {Logger} from 'pino';
import type {Server} from 'socket.io';
import type {Message} from '@vairolar/core/api/messages/chat';
import type {ServerEvents} from '@vairolar/core/api/events';
import type {Db} from './db/connection';
import type {Clock} from './ports/clock';
import type {Mail} from './ports/mail';
import type {Payments} from './ports/payments';
import type {Payouts} from './ports/payouts';
import type {Settings} from './settings';

/** What an entry point hands to the server. Without a provider, only free tables work. */
export type Handed = {
  settings: Settings;
  clock: Clock;
  mail: Mail;
  payments?: Payments;
  payouts?: Payouts;
};

/** A message, with the token rooms of its table's group and of those who block its author. */
export type Delivery = {message: Message; seated: string[]; blocking: string[]};

/** Client events are unknown until their schema has checked them. */
export type Sockets = Server<
  Record<string, (...args: unknown[]) => void>,
  ServerEvents,
  {deliver: (delivery: Delivery) => void}
>;

export type Context = Handed & {
  db: Db;
  pool: pg.Pool;
  log: Logger;
  io: Sockets;
  /** Runs a sweep now instead of at the next minute. */
  wake: (sweep: string) => void;
};
