import actionsPart from './parts/actions.json';
import backupPart from './parts/backup.json';
import callPart from './parts/call.json';
import commonPart from './parts/common.json';
import contactPart from './parts/contact.json';
import debtFormPart from './parts/debtForm.json';
import debtsPart from './parts/debts.json';
import detailPart from './parts/detail.json';
import evidencePart from './parts/evidence.json';
import exportPart from './parts/export.json';
import fieldsPart from './parts/fields.json';
import homePart from './parts/home.json';
import importPart from './parts/import.json';
import lockPart from './parts/lock.json';
import paymentPart from './parts/payment.json';
import planPart from './parts/plan.json';
import privacyPart from './parts/privacy.json';
import quorumPart from './parts/quorum.json';
import recoveryPart from './parts/recovery.json';
import remindersPart from './parts/reminders.json';
import restorePart from './parts/restore.json';
import rulesPart from './parts/rules.json';
import settingsPart from './parts/settings.json';
import setupPart from './parts/setup.json';
import tabsPart from './parts/tabs.json';
import termsPart from './parts/terms.json';

export default {
  actions: actionsPart,
  backup: backupPart,
  call: callPart,
  common: commonPart,
  contact: contactPart,
  debtForm: debtFormPart,
  debts: debtsPart,
  detail: detailPart,
  evidence: evidencePart,
  export: exportPart,
  fields: fieldsPart,
  home: homePart,
  import: importPart,
  lock: lockPart,
  payment: paymentPart,
  plan: planPart,
  privacy: privacyPart,
  quorum: quorumPart,
  recovery: recoveryPart,
  reminders: remindersPart,
  restore: restorePart,
  rules: rulesPart,
  settings: settingsPart,
  setup: setupPart,
  tabs: tabsPart,
  terms: termsPart,
};
