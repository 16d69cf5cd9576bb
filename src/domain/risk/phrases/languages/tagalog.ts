import type {PhraseList} from '../phraseList';

export const TAGALOG: PhraseList = {
  urgency: ['na-block|ma-block|masususpinde'],
  paymentRequest: ['magbayad|bayaran na|agad|ngayon'],
  codeRequest: ['pakisend|pakibigay|paki-send ang|yung|ng code|otp'],
  accountPretext: ['i-verify|i-update ang * account'],
  parcelPretext: ['hindi maihatid|ma-deliver|naihatid'],
  taxPretext: ['ayuda'],
  prizePretext: [
    'nanalo ka|po|ang',
    'ikaw * nanalo|napili|maswerteng|masuwerteng',
    'number * natanggap|nanalo',
    'natanggap * number|numero',
  ],
  jobPretext: ['kumita * araw|bahay|#'],
  tollPretext: ['multa * trapiko'],
  moneyPretext: [
    'unang-deposito|magdeposito|mag-deposito|deposito-ng|tumaya|taya',
    'libreng * bonus|pera',
    'maglaro * manalo|panalo',
    'pautang|sangla',
  ],
  prizeTopic: [
    'pulang-sobre|mamimigay|ipamimigay|manalo|panalo|premyo|papremyo|libreng|makakuha|makatanggap|maclaim|i-claim|ampao|angpao|swerte|suwerte',
  ],
  moneyTopic: [
    'magregister|mag-register|magrehistro|magparehistro|maglaro|sumali',
  ],
  contactRequest: ['tumawag|tawagan'],
};
