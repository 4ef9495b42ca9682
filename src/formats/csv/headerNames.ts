import type { ImportField } from './importTypes';

// Each list covers English, Spanish, French, German, Portuguese, Japanese and Chinese. Homebox's
// headers are listed without their `HB.` prefix.

/** Where two columns match one field, the header that is listed first wins. */
export const FIELD_HEADERS: Record<ImportField, string> = {
  name: `name, item name, product name, nombre, nom, Bezeichnung, nome, 名前, 名称, 品名, 商品名,
    アイテム名, 物品名称, 商品名称, item, items, product, title, article, piece, garment, thing, object, asset,
    gear, what, artículo, producto, prenda, objeto, objet, produit, désignation, vêtement, Artikel,
    Gegenstand, Produkt, Kleidungsstück, artigo, produto, peça, アイテム, 品目, 商品, 物品, description,
    descripción, Beschreibung, descrição`,
  price: `purchase price, purchased price, price paid, amount paid, purchase cost, bought for,
    precio de compra, prix d'achat, Kaufpreis, Anschaffungspreis, Anschaffungskosten,
    preço de compra, valor pago, 購入価格, 購入金額, 购买价格, 购入价格, 买入价, price, precio, prix, Preis,
    preço, 価格, 値段, 价格, paid, cost, coste, costo, coût, Kosten, custo, amount, spent, importe,
    montant, Betrag, valor, 金額, 金额, 费用, original price, unit price, total`,
  currency: `currency, currency code, moneda, divisa, devise, monnaie, Währung, moeda, 通貨, 货币,
    币种`,
  purchaseDate: `purchase date, date purchased, date of purchase, date acquired, acquisition date,
    date bought, purchase time, purchased time, purchased on, bought on, order date,
    fecha de compra, date d'achat, Kaufdatum, Anschaffungsdatum, gekauft am, data de compra,
    data da compra, 購入日, 購入年月日, 购买日期, 购入日期, 购买时间, purchased, acquired, bought, owned since,
    comprado, acheté le, gekauft, date, fecha, Datum, data, 日付, 日期`,
  category: `category, categoría, catégorie, Kategorie, カテゴリ, カテゴリー, 分類, 类别, 分类, type, kind,
    group, tipo, Typ, Art, 種類, 类型, subcategory, labels, tags`,
  usageCount: `uses, uses so far, total uses, total wears, times worn, times used, wears,
    wear count, use count, usage count, number of wears, number of uses, usos, veces usado,
    número de usos, puestas, utilisations, nombre d'utilisations, fois porté, Nutzungen,
    Anzahl Nutzungen, Verwendungen, vezes usado, utilizações, 使用回数, 着用回数, 使用次数, 穿着次数, worn,
    usage, veces, porté, getragen, vezes, 回数, 次数`,
  extraCosts: `extra costs, extra cost, additional costs, extras, repairs, repair, tailoring,
    alterations, maintenance, upkeep, accessories, costes adicionales, gastos adicionales,
    reparaciones, arreglos, frais supplémentaires, coûts supplémentaires, réparations, retouches,
    Zusatzkosten, Reparaturen, Reparatur, Reparaturkosten, custos extras, custos adicionais,
    reparos, consertos, 追加費用, 修理費, 修理代, 额外费用, 附加费用, 维修费`,
  status: 'status, state, estado, statut, état, situação, ステータス, 状態, 状态',
  statusDate: `status date, end date, date retired, retired on, disposal date, fecha de estado,
    fecha del estado, date du statut, date de fin, Statusdatum, Enddatum, data do status,
    data do estado, ステータス変更日, 終了日, 状态日期, 结束日期`,
  saleProceeds: `sale proceeds, proceeds, sold price, sold for, price sold, sold amount,
    vendido por, vendu pour, Verkaufserlös, Erlös, verkauft für, 売却額, 売却価格, 卖出价格, 卖出价,
    售出价格`,
  trackingMode: `tracking mode, tracking, track by, mode, modo, seguimiento, suivi, Modus,
    計算方法, 计算方式`,
  goalTarget: `goal, target, goal uses, goal wears, wear goal, target uses, target wears,
    expected uses, expected wears, planned uses, planned wears, usos previstos, usos esperados,
    utilisations prévues, geplante Nutzungen, erwartete Nutzungen, 予定回数, 预计次数, objetivo,
    meta, objectif, Ziel, 目標, 目標回数, 目标, 目标次数`,
  notes: `notes, note, comments, comment, remarks, memo, notas, comentarios, remarques,
    commentaires, Notizen, Notiz, Bemerkungen, Kommentar, observações, メモ, 備考, 备注`,
  icon: 'icon, icono, icône, ícone, アイコン, 图标',
};

/** Headers of a status date that make a row with a date a sold item. */
export const SALE_DATE_HEADERS = `sold date, date sold, sale date, sold time, sold on,
  fecha de venta, date de vente, Verkaufsdatum, verkauft am, data de venda, data da venda, 売却日,
  卖出日期, 售出日期`;

/** Headers whose column may hold yes or no, the proceeds or the date of a sale. */
export const SOLD_HEADERS = 'sold, vendido, vendu, verkauft, 売却, 已售';

/** The proceeds in a file that records statuses, but a discounted or asking price in others. */
export const SALE_PRICE_HEADERS = `sale price, selling price, resale price, precio de venta,
  prix de vente, Verkaufspreis, preço de venda, 販売価格, 售价`;

/** Words of a figure that is derived from other columns, such as a cost per wear. */
export const COMPUTED_WORDS = `per wear, per wears, per use, per uses, per day, per week, per month,
  per year, per time, per hour, CPW, CPU, CPD, PPW, daily, monthly, average, avg, net cost,
  days owned, por uso, por día, por puesta, por vez, per uso, per día, coste neto, par utilisation,
  par jour, par port, par usage, per utilisation, per jour, coût net, pro Nutzung, pro Tag,
  pro Tragen, je Nutzung, per Nutzung, per Tag, Nettokosten, custo líquido, あたり, 当たり, 每次, 每天,
  每日, 日均, 次均, 单次, 净成本`;

/** Words that keep a header from matching a field in part, as in `Brand name` or `Last worn`. */
export const UNRELATED_WORDS = `id, ref, number, serial, model, size, quantity, qty, weight, rating,
  year, age, brand, manufacturer, store, shop, seller, from, to, location, color, colour, pattern,
  material, season, condition, last, added, updated, modified, warranty, expires, expiry, value,
  estimated, replacement, retail, resale, shipping, tax, discount, url, link, photo, image, marca,
  talla, cantidad, tienda, último, garantía, marque, taille, quantité, couleur, dernière, dernier,
  garantie, Marke, Größe, Menge, Farbe, zuletzt, tamanho, quantidade, cor, ブランド, サイズ, 数量, 色,
  最終, 保証, 品牌, 尺码, 最后, 保修`;

/** Words of a column that mentions extra costs but holds a total, a count or an interval. */
export const NOT_EXTRA_COST_WORDS = `with, without, incl, including, excl, excluding, plus, after,
  before, count, times, interval, days, months, years, con, sin, incluido, veces, intervalo, avec,
  sans, inclus, nombre, intervalle, mit, ohne, inkl, inklusive, Anzahl, Intervall, com, sem, vezes,
  込, 回数, 含, 次数`;

/** Words of a column that mentions uses that have not happened. */
export const FUTURE_USAGE_WORDS = `expected, planned, goal, target, left, remaining, needed, previstos,
  esperados, restantes, prévues, geplante, erwartete, verbleibende, 予定, 目標, 残り, 预计, 目标, 剩余`;

/** Bookkeeping columns that would only clutter the notes. */
export const IGNORED_HEADERS = `id, import ref, parent import ref, asset id, archived, insured,
  lifetime warranty`;
