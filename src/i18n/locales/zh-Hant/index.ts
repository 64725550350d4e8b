import accounts from './accounts.json';
import analysis from './analysis.json';
import categories from './categories.json';
import common from './common.json';
import creditCards from './creditCards.json';
import errors from './errors.json';
import forecast from './forecast.json';
import home from './home.json';
import lock from './lock.json';
import onboarding from './onboarding.json';
import profile from './profile.json';
import review from './review.json';
import runway from './runway.json';
import statements from './statements.json';
import transactions from './transactions.json';
import welcome from './welcome.json';

export const zhHant = {
  accounts,
  analysis,
  categories,
  common,
  creditCards,
  errors,
  forecast,
  home,
  lock,
  onboarding,
  profile,
  review,
  runway,
  statements,
  transactions,
  welcome,
};
