import agreements from './agreements.json';
import common from './common.json';
import contacts from './contacts.json';
import debts from './debts.json';
import evidence from './evidence.json';
import exporting from './export.json';
import home from './home.json';
import importing from './import.json';
import ledger from './ledger.json';
import plan from './plan.json';
import quorum from './quorum.json';
import safety from './safety.json';
import schedule from './schedule.json';
import settings from './settings.json';
import terms from './terms.json';

export default {
  ...agreements,
  ...common,
  ...contacts,
  ...debts,
  ...evidence,
  ...exporting,
  ...home,
  ...importing,
  ...ledger,
  ...plan,
  ...quorum,
  ...safety,
  ...schedule,
  ...settings,
  ...terms,
};
