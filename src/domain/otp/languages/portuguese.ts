import type {KeywordTable} from '../keywordTable';

export const PORTUGUESE: KeywordTable = {
  codeNoun: 'código',
  passwordNoun: 'senha, chave',
  otpQualifier: `segurança, acesso, temporária, confirmação, entrega,
    uso único`,
  authentication: `validação, autenticação, ativação, ativar, cadastro, acessar,
    redefin*`,
  nonOtpQualifier: `rastreio, rastreamento, erro, desconto, cupom, barras,
    indicação, pedido, reserva, produto, código da transação,
    código de pagamento`,
  nonOtpContext: 'desconto*, cupom, grátis, promoção, aprovada, fatura',
  label: 'cartão, conta, final, pedido, protocolo, ligue, valor',
  currency: 'reais',
  ambiguousCopula: 'é',
  filler: 'o, seu, sua, teu, do, da',
  instrumental: 'com',
  inputVerb: 'digite, informe, insira, utilize',
  secrecy: 'ninguém',
  validity: 'vale, validade',
};
