import type {PhraseList} from '../phraseList';

export const SPANISH: PhraseList = {
  urgency: [
    'urgente|urgentemente|inmediatamente|de-inmediato|bloqueada|bloqueado|suspendida|suspendido',
    'ultimo aviso',
    'en|dentro-de|antes-de 24|48 horas',
  ],
  paymentRequest: [
    'pague|abone ahora|ya|hoy|aqui|la|el|los|las',
    'realice|realizar|confirme el|un pago',
  ],
  codeRequest: ['enviame|mandame|pasame|dime|reenviame|envienos el|ese codigo'],
  detailsRequest: [
    'actualice|actualiza|verifique|verifica|confirme|confirma|actualizar|verificar|confirmar sus|tus|su|tu datos|identidad|informacion|direccion',
  ],
  accountPretext: [
    'cuenta|tarjeta|acceso * bloqueada|bloqueado|suspendida|suspendido|limitada|desactivada|restringida|inhabilitada',
    'verifique|verifica|reactive|reactivar|desbloquear su|tu cuenta|tarjeta',
    'nuevo sistema de seguridad',
    'no puede|podra utilizar su cuenta|tarjeta',
  ],
  activityPretext: [
    'acceso|actividad|movimiento|cargo|dispositivo * no-autorizado|inusual|sospechosa|sospechoso|no-reconocido',
    'si no ha-sido|has-sido|fuiste|fue|reconoce|reconoces',
    'nuevo dispositivo',
  ],
  billingPretext: [
    'pago * rechazado|fallido',
    'suscripcion * caducado|expirado|suspendida',
  ],
  parcelPretext: [
    'paquete|envio * retenido|aduana|aduanas|devuelto|pendiente|no-se-pudo|no-ha-podido|no-pudo',
    'direccion * incorrecta|incompleta',
    'no pudimos|hemos-podido entregar',
    'gastos|tasas de aduana|aduanas',
  ],
  tollPretext: ['multa|peaje * pendiente|impagada|impago'],
  taxPretext: ['reembolso|devolucion * impuestos|pendiente|renta|#'],
  prizePretext: [
    'ha|has ganado|sido-seleccionado',
    'ganaste',
    'puntos * vencen|caducan|expiran',
  ],
  jobPretext: [
    'trabajo|empleo * tiempo-parcial|medio-tiempo|desde-casa',
    'salario diario',
  ],
  moneyPretext: ['prestamo|credito * aprobado|preaprobado'],
  newNumberPretext: [
    'mi nuevo numero',
    'mi numero nuevo',
    'movil|celular|telefono * roto|rompio',
  ],
  familyGreeting: ['hola ,? mama|papa|abuela'],
  accountTopic: ['estimado cliente', 'su cuenta|tarjeta'],
  parcelTopic: ['su|tu paquete'],
  contactRequest: ['llame|llama|contacte|comuniquese'],
};
