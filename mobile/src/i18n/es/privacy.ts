import type { Translation } from '@shiftlark/domain/messages/translation';
import type { privacy as source } from '../en/privacy';

export const privacy: Translation<typeof source> = {
  collected: {
    title: 'Qué se recoge',
    profileHint: 'Tu nombre, correo, rol, equipo y número de empleado.',
    photoRequired: 'La hora de cada fichaje, con un selfi. No se usa reconocimiento facial.',
    noPhoto: 'La hora de cada fichaje. Tu empresa no exige selfi.',
    location: 'Ubicación',
    locationRequired:
      'Obligatoria en cada fichaje. Solo se lee en ese momento, nunca en segundo plano.',
    locationOptional:
      'Se lee al fichar, si lo permites, y nunca en segundo plano. Un fichaje sin ella se marca para revisión.',
    requestsHint: 'Las fechas, importes, motivos, archivos y comentarios que envías.',
    employerRecords: 'Añadido por tu empresa',
  },
  viewers: {
    title: 'Quién lo ve',
    managerHint: 'Ve tus datos por ser tu responsable.',
    admins: 'Los administradores de tu empresa',
    adminsHint: 'Ven los datos de todos. El resto de compañeros no ve los tuyos.',
  },
  retention: {
    title: 'Cuánto tiempo se guarda',
    evidence: 'Selfis y ubicaciones',
    noLimit: 'Se guardan con sus fichajes. Tu empresa no ha fijado un plazo.',
    erasedAfter_one: 'Se borran {{count}} día después del fichaje. La hora se conserva.',
    erasedAfter_other: 'Se borran {{count}} días después del fichaje. La hora se conserva.',
    records: 'Registros de trabajo',
    recordsHint: '{{company}} los conserva aunque te vayas o elimines tu cuenta.',
  },
  account: 'Tu cuenta',
  download: {
    action: 'Obtener una copia de tus datos',
    hint: 'Tus registros en un archivo JSON',
  },
  signOut: {
    action: 'Cerrar todas las sesiones',
    hint: 'Por si pierdes o compartes un dispositivo',
    title: '¿Cerrar todas las sesiones?',
    message:
      'Todos los móviles y navegadores, incluido este, necesitarán un nuevo código enviado a tu correo.',
  },
  deletion: {
    action: 'Eliminar cuenta',
    hint: 'Tu empresa conserva los registros de trabajo',
    title: '¿Eliminar tu cuenta?',
    message:
      'Tu acceso se elimina para siempre y necesitarás otra invitación para volver. {{company}} conserva tus registros de trabajo, como fichajes, solicitudes y documentos.',
    messageWithoutCompany:
      'Tu acceso se elimina para siempre. Las empresas en las que trabajaste conservan tus registros de trabajo.',
    unsentClocks_one:
      '{{count}} fichaje no se ha enviado. Si eliminas tu cuenta ahora, tu empresa no lo recibirá.',
    unsentClocks_other:
      '{{count}} fichajes no se han enviado. Si eliminas tu cuenta ahora, tu empresa no los recibirá.',
    done: 'Tu cuenta se ha eliminado',
  },
};
