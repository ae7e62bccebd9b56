import type { Translation } from '@shiftlark/domain/messages/translation';
import type { privacy as source } from '../en/privacy';

export const privacy: Translation<typeof source> = {
  collected: {
    title: 'O que é recolhido',
    profileHint: 'O seu nome, e-mail, perfil de acesso, equipa e número de colaborador.',
    photoRequired: 'A hora de cada registo, com uma selfie. Não é usado reconhecimento facial.',
    noPhoto: 'A hora de cada registo. A sua empresa não exige selfie.',
    location: 'Localização',
    locationRequired:
      'Obrigatória em cada registo. Só é lida nesse momento, nunca em segundo plano.',
    locationOptional:
      'Lida ao registar o ponto, se o permitir, e nunca em segundo plano. Um registo sem ela é assinalado para revisão.',
    requestsHint: 'As datas, valores, motivos, ficheiros e comentários que envia.',
    employerRecords: 'Adicionado pela empresa',
  },
  viewers: {
    title: 'Quem tem acesso',
    managerHint: 'Vê os seus dados por ser o seu gestor.',
    admins: 'Os administradores da empresa',
    adminsHint: 'Veem os dados de todos. Os outros colegas não veem os seus.',
  },
  retention: {
    title: 'Durante quanto tempo',
    evidence: 'Selfies e localizações',
    noLimit: 'Ficam com os registos. A sua empresa não definiu um prazo.',
    erasedAfter_one: 'Apagadas {{count}} dia após o registo. A hora mantém-se.',
    erasedAfter_other: 'Apagadas {{count}} dias após o registo. A hora mantém-se.',
    records: 'Registos de trabalho',
    recordsHint: 'Ficam com a empresa {{company}}, mesmo que saia ou elimine a conta.',
  },
  account: 'A sua conta',
  download: {
    action: 'Obter uma cópia dos seus dados',
    hint: 'Os seus registos num ficheiro JSON',
  },
  signOut: {
    action: 'Terminar todas as sessões',
    hint: 'Para um dispositivo perdido ou partilhado',
    title: 'Terminar todas as sessões?',
    message:
      'Todos os telemóveis e navegadores, incluindo este, vão precisar de um novo código enviado por e-mail.',
  },
  deletion: {
    action: 'Eliminar conta',
    hint: 'A empresa mantém os registos de trabalho',
    title: 'Eliminar a sua conta?',
    message:
      'O seu acesso é removido de vez e, para voltar, vai precisar de um novo convite. A empresa {{company}} mantém os seus registos de trabalho, como ponto, pedidos e documentos.',
    messageWithoutCompany:
      'O seu acesso é removido de vez. As empresas onde trabalhou mantêm os seus registos de trabalho.',
    unsentClocks_one:
      '{{count}} registo não foi enviado. Se eliminar a conta agora, a empresa não o vai receber.',
    unsentClocks_other:
      '{{count}} registos não foram enviados. Se eliminar a conta agora, a empresa não os vai receber.',
    done: 'A sua conta foi eliminada',
  },
};
