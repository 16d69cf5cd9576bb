import type {PhraseList} from '../phraseList';

export const PORTUGUESE: PhraseList = {
  urgency: ['imediatamente|suspensa|suspenso'],
  paymentRequest: [
    'pague agora|hoje|a|o',
    'efetue|efetuar o pagamento',
    'faca|faz um pix',
  ],
  codeRequest: ['me envie|envia|manda|passa|informe o codigo'],
  detailsRequest: [
    'atualize|confirme|atualizar|confirmar|valide os? seus dados',
  ],
  accountPretext: [
    'conta|cartao|acesso|cpf|cnh * bloqueada|bloqueado|suspensa|suspenso|irregular|cancelado|desativada',
    'evite o? bloqueio|suspensao',
  ],
  activityPretext: [
    'nao reconhece|reconheca|foi-voce',
    'acesso|atividade|transacao suspeito|suspeita|indevido',
  ],
  parcelPretext: [
    'encomenda|pacote|pedido|objeto * retida|retido|taxada|taxado|alfandega|devolvida',
    'taxa|taxas alfandegaria|alfandegarias|aduaneiras|de-importacao',
    'endereco|morada * incompleto|incompleta|incorreto|incorreta',
  ],
  taxPretext: ['valores a receber', 'restituicao|saque-disponivel'],
  prizePretext: [
    'voce ganhou|foi-sorteado|foi-selecionado',
    'pontos * expiram|vencem|expirando|expirar',
  ],
  jobPretext: ['trabalho|vaga|emprego * meio-periodo|em-casa'],
  newNumberPretext: [
    'meu novo numero',
    'meu numero novo',
    'troquei|mudei de numero',
  ],
  familyGreeting: ['oi|ola mae|pai'],
  accountTopic: ['prezado|caro cliente', 'sua conta'],
  parcelTopic: ['sua encomenda'],
  contactRequest: ['ligue|contate'],
};
