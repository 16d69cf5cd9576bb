import type {PhraseList} from '../phraseList';

/** Simplified and traditional Chinese. */
export const CHINESE: PhraseList = {
  urgency: ['紧急|冻结|凍結|停用', '# 小时内|小時內'],
  paymentRequest: [
    '立即支付|立即缴费|立即繳費|尽快缴纳|盡快繳納|请转账|請轉帳',
  ],
  codeRequest: ['验证码|驗證碼 发给我|發給我|告诉我|告訴我'],
  detailsRequest: [
    '更新|核实|核實|完善|补充 信息|资料|資料|地址|身份',
    '实名认证|實名認證',
  ],
  accountPretext: [
    '账户|账号|帳戶|帳號|賬戶|银行卡|医保卡|etc * 冻结|凍結|异常|異常|停用|失效|过期|锁定|鎖定',
  ],
  activityPretext: ['异地登录|異地登入|异常登录|異常登入'],
  parcelPretext: [
    '包裹|快递|快遞 * 无法|無法|丢失|滞留|滯留|退回|海关|海關',
    '地址不详|地址不完整|地址錯誤',
  ],
  tollPretext: ['违章|違規|罚款|罰款|罰單|通行费|通行費'],
  taxPretext: ['退税|退稅|补贴|補貼'],
  prizePretext: ['中奖|中獎', '积分|積分 * 到期|过期|過期|清零'],
  jobPretext: ['兼职|兼職|刷单|刷單|日结|日薪'],
  moneyPretext: ['博彩|娱乐城|娛樂城|百家乐|百家樂|彩金|无抵押|飆股'],
  threat: ['通缉|通緝|涉嫌'],
  contactRequest: ['致电|致電|联系|聯繫|拨打'],
};
