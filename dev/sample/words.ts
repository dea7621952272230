// Made-up text for generated records, with the accents, quotes and scripts that real ones have.
const list = (text: string) => text.trim().split(/\s*[|\n]\s*/);

export const NAMES = list(`
  Alder | Harbor | Pine | Orbit | Northgate | Kestrel | Marlow | Bluebell | Quarry Hill | Tidewater
  O'Dell | Müller & Söhne | Peñalver | São Bento | Łódź | Côte d’Or | Ashby, Finch | Westmoor
  Redfern | Larkspur | Granite | Three Rivers | Oakhaven | Meridian | Volga Кредит | Sakura 信用
`);

export const TRADES = list(`
  Energy | Dental | Lettings | Card | Water | Mobile | Bank | Motor Finance | Clinic | Broadband
  Insurance | Credit Union | Furniture | Veterinary Hospital | District Council | Student Loans
`);

export const COLLECTORS = list(`
  Northgate Recovery | Brightwell Collections | Stanhope Legal | Apex Receivables | Cobros Ibéricos
`);

export const PEOPLE = list(`
  Billing team | Mara | Mr Okafor | José Núñez | Priya in accounts | Zoë | Would not give a name
  Case officer | Mrs Lindqvist | Conceição | Automated message | A supervisor
`);

export const TITLES = list(`
  Monthly statement | Original agreement | Final notice | Bank transfer | Meter reading
  My own calculation | Text about fees | Notes from the call | Proof of posting | Complaint reply
`);

export const SENTENCES = list(`
  I asked for it in writing.
  They could not say how the total was worked out.
  The late fee appears twice on the same page.
  We agreed on a smaller amount each month until spring.
  I said "not today" and that I would ring back.
  The reference on the letter does not match my account.
  Interest of 19.9% was added after I had closed it.
  They promised to hold the account for 30 days.
  I sent a copy by recorded post and kept the slip.
  The estimate covers weeks when nobody lived there.
  My adviser says to wait for the full breakdown.
  Pedí el desglose por escrito y aún no ha llegado.
  A cobrança inclui um mês que eu já paguei.
`);
