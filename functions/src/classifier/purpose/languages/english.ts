import type {PurposeKeywords} from '../purposeKeywords';

export const ENGLISH_KEYWORDS: PurposeKeywords = {
  login:
    'login, log in, logon, log on, logging in, logging into, log into, logged in, sign in, signin, signing in, sign into, signing into, sign on, to access, accessing, two factor, 2fa, two step, 2 step, new device',
  payment:
    'payment, to pay, paying, pay rs, purchase, transaction, txn, trxn, transfer, transferring, withdraw*, checkout, send money, to send, wire, spend, spent, debit of, charge of, top up, recharge, cash out, remittance, imps, neft, rtgs, 3d secure, safekey, bill pay',
  signup:
    'sign up, signup, signing up, register, registering, registration, create your, create an, create a, creating, account creation, new account, open your account, opening, activate, activation, enrol*, join, joining, welcome to, onboarding, set up your account, setting up, get started',
  delivery:
    'delivery, deliver, delivered, courier, parcel, package, shipment, locker, pickup, pick up, collect, collection, your driver, the driver, your rider, the rider, receive your order, handover',
  accountChange:
    'reset*, recover*, forgot*, unlock*, unblock*, new password, new pin, register payee, payee registration, beneficiary registration, beneficiary addition, sim swap, esim, port out, porting, pin generation',
  changeVerb:
    'chang*, updat*, modify*, edit, add, adding, remov*, delet*, clos*, disabl*, deactivat*, link, linking, unlink*, replac*, turn off, turn on, increas*, set, generate, switch*',
  setting:
    'your password, password change, change password, update password, the password, account password, login password, pin, mpin, email, e mail, phone, mobile, number, address, account, profile, details, settings, limit, username, card, method, two factor, 2fa, two step, authenticator, nominee, payee, beneficiary, recipient',
  advice:
    "never, do not share, don't share, dont share, not share, not disclose, do not give, don't give, don't tell, do not tell, anyone, nobody, no one, if you did, if you didn't, if you have not, if you haven't, if this was, if this wasn't, if it wasn't, if not, not you, didn't request, beware, scam*, fraud*, will not ask, won't ask",
};
