import type {ProfileForm} from '@vairolar/core/api/accounts/accounts';
import {maskOf} from '@vairolar/core/rules/masks';
import {availabilityOf} from '@vairolar/core/rules/slots';
import {stylesOf} from '@vairolar/core/rules/styles';
import {nameKey} from '../../../server/src/catalog/name-key';
import {TEST_LOGINS} from '../dev-settings';
import type {Stage} from './demo-stage';
import districts from './districts.json';

const GM_NAMES =
  'Caio Nakamura,Dandara Luz,Tiago Bastos,Lívia Rocha,Otávio Reis,Marina Sato,Jorge Amaral,Nina Falcão,Rafa Siqueira,Cecília Mota,Davi Resende,Iara Tavares,Moacir Pinheiro,Jade Cavalcanti,Bento Fagundes,Olga Kowalski,Heitor Brandão';
const PLAYER_NAMES =
  'Bia Campos,Léo Martins,Duda Freire,Gui Teixeira,Malu Andrade,Pedro Ito,Tainá Souza,Vini Lacerda,Carol Nunes,Zeca Moura,Yasmin Prado,Téo Barros';

const SAO_PAULO = '3550308';
const WEEKEND_SLOTS = [14, 16, 17, 19];

const profile = (
  displayName: string,
  index: number,
  cityId = SAO_PAULO,
): ProfileForm => ({
  displayName,
  cityId,
  level: index % 3 ? 'veteran' : 'beginner',
  systems: ['dnd5e', 'tormenta20', 'ordem-paranormal', 'call-of-cthulhu'].slice(
    0,
    4 - (index % 3),
  ),
  styles: stylesOf(((index + 2) % 7) + 1),
  availability: availabilityOf(
    maskOf([...WEEKEND_SLOTS.slice(index % 3), index % 2 ? 8 : 11]),
  ),
});

/** The test logins, a GM for each district, and a crowd of players. */
export const signUpCast = async ({signUp, ctx}: Stage) => {
  const extra = (form: ProfileForm) =>
    signUp(`${nameKey(form.displayName)}@example.com`, form);
  const cast = {
    player: await signUp(TEST_LOGINS.Player, profile('Ana Ribeiro', 0)),
    gm: await signUp(TEST_LOGINS.GM, profile('Ivo Monteiro', 4)),
    founder: await signUp(
      TEST_LOGINS['Founding GM'],
      profile('Helena Duarte', 2),
    ),
    localGms: await Promise.all(
      GM_NAMES.split(',').map((name, index) =>
        extra({
          ...profile(name, index, districts[index]?.cityId),
          level: 'veteran',
        }),
      ),
    ),
    crowd: await Promise.all(
      PLAYER_NAMES.split(',').map((name, index) => extra(profile(name, index))),
    ),
  };
  await ctx.db
    .updateTable('users')
    .set({isFounder: true})
    .where('id', '=', cast.founder.id)
    .execute();
  return cast;
};

export type Cast = Awaited<ReturnType<typeof signUpCast>>;
