import type { ItemStatus, TrackingMode } from '@/domain/records';

import { createPhraseLookup, createPhraseTest } from './vocabulary';

// Each list covers English, Spanish, French, German, Portuguese, Japanese and Chinese.

export const findStatus = createPhraseLookup<ItemStatus>({
  active: `active, in use, using, owned, own, have, keep, kept, current, in rotation, in closet,
    activo, activa, en uso, actif, en service, utilisé, aktiv, in Gebrauch, in Benutzung, ativo,
    ativa, em uso, 使用中, 所有, 在用, 服役中`,
  idle: `idle, unused, not in use, inactive, stored, storage, in storage, for sale, to sell,
    inactivo, inactiva, sin uso, sin usar, guardado, inactif, inutilisé, ungenutzt, unbenutzt,
    inaktiv, parado, inativo, sem uso, 未使用, 休止中, 保管中, 闲置, 闲置中`,
  sold: `sold, resold, vendido, vendida, vendu, vendue, verkauft, 売却, 売却済み, 已售, 已售出, 已卖出,
    已出售`,
  givenAway: `given away, gave away, donated, gifted, regalado, regalada, donado, donada, donné,
    donnée, verschenkt, gespendet, doado, doada, 譲渡, 譲渡済み, 寄付, 已赠送, 已送出, 已送人`,
  discarded: `discarded, thrown away, thrown out, trashed, disposed, recycled, broken, lost,
    desechado, desechada, tirado, jeté, jetée, entsorgt, weggeworfen, descartado, descartada, 廃棄,
    廃棄済み, 処分, 処分済み, 已丢弃, 已报废`,
  expired: `expired, used up, finished, caducado, caducada, vencido, expiré, expirée, périmé,
    abgelaufen, aufgebraucht, expirado, 期限切れ, 已过期`,
  retired: `retired, archived, worn out, retirado, retirada, retiré, retirée, réformé,
    ausgemustert, aposentado, 引退, 引退済み, 已退役, 已停用`,
});

export const findTrackingMode = createPhraseLookup<TrackingMode>({
  day: `day, days, per day, daily, día, por día, jour, par jour, Tag, pro Tag, 日, 1日あたり, 天, 按天,
    每天`,
  use: `use, uses, per use, wear, per wear, uso, por uso, utilisation, par utilisation, Nutzung,
    pro Nutzung, 回, 1回あたり, 次, 按次, 每次`,
});

export const findYesOrNo = createPhraseLookup({
  yes: 'yes, y, x, true, sí, oui, vrai, ja, wahr, sim, はい, 是',
  no: 'no, n, false, non, faux, nein, falsch, não, いいえ, 否',
});

/** A price that is written as a word and means 0. */
export const isFreeKeyword = createPhraseTest(`free, gift, gifted, present, gratis, regalo, gratuit,
  cadeau, offert, kostenlos, Geschenk, geschenkt, presente, 無料, 贈り物, もらいもの, 免费, 礼物, 赠品`);

export const isTotalKeyword = createPhraseTest(`total, totals, grand total, subtotal, sum, average,
  suma, promedio, totaux, sous-total, somme, moyenne, Summe, Gesamt, Gesamtsumme, Zwischensumme,
  Durchschnitt, soma, média, 合計, 小計, 平均, 合计, 总计, 小计`);

/** A unit that may follow a count, as in `12 wears`. */
export const isCountUnit = createPhraseTest(`x, time, times, wear, wears, use, uses, day, days, vez,
  veces, usos, días, fois, jours, Mal, Tage, vezes, 回, 日, 次, 天`);

const isUnknownKeyword = createPhraseTest(`n/a, NaN, null, none, unknown, TBD, desconocido, inconnu,
  unbekannt, k. A., desconhecido, 不明, なし, 未知, 无`);

/** Whether a number, date or keyword cell states no value: empty, a dash, `?` or `n/a`. */
export function isPlaceholder(text: string): boolean {
  if (text === '') return true;
  // A spreadsheet error such as #N/A is a broken value, not a missing one.
  if (/^#|\d/.test(text)) return false;
  return /^[\s\-–—?\p{Sc}]*$/u.test(text) || isUnknownKeyword(text);
}
