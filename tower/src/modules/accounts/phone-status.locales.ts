import { defineText } from '@haulnote/presentation/text/translate';

export const phoneStatusText = defineText('towerPhoneStatus', {
  en: {
    neverSynced: 'Never synced',
    lastSync: 'Last sync {{when}}',
    app: 'App {{appVersion}}',
    appTooOld: 'App {{appVersion}} is too old',
    appNewer: 'App {{appVersion}}: update the server',
    allSent: 'All sent',
    pending_one: '{{count}} on the phone',
    pending_other: '{{count}} on the phone',
    failed_one: '{{count}} failed',
    failed_other: '{{count}} failed',
    unsent_one: '{{count}} item is still on {{name}}’s phone, as of its last sync ({{when}}).',
    unsent_other: '{{count}} items are still on {{name}}’s phone, as of its last sync ({{when}}).',
    silent:
      '{{name}}’s phone has not synced since {{when}}. Anything recorded after that has not arrived.',
    noSyncFor: 'No sync for {{duration}}',
    days: '{{days}} days',
  },
  pt: {
    neverSynced: 'Nunca sincronizou',
    lastSync: 'Sincronizou {{when}}',
    app: 'App {{appVersion}}',
    appTooOld: 'App {{appVersion}} desatualizado',
    appNewer: 'App {{appVersion}}: atualize o servidor',
    allSent: 'Tudo enviado',
    pending_one: '{{count}} no celular',
    pending_other: '{{count}} no celular',
    failed_one: '{{count}} com falha',
    failed_other: '{{count}} com falha',
    unsent_one:
      '{{count}} item ainda está no celular de {{name}}, segundo a última sincronização ({{when}}).',
    unsent_other:
      '{{count}} itens ainda estão no celular de {{name}}, segundo a última sincronização ({{when}}).',
    silent:
      'O celular de {{name}} não sincroniza desde {{when}}. O que foi registrado depois ainda não chegou.',
    noSyncFor: 'Sem contato há {{duration}}',
    days: '{{days}} dias',
  },
  es: {
    neverSynced: 'Nunca sincronizó',
    lastSync: 'Sincronizó {{when}}',
    app: 'App {{appVersion}}',
    appTooOld: 'App {{appVersion}} desactualizada',
    appNewer: 'App {{appVersion}}: actualice el servidor',
    allSent: 'Todo enviado',
    pending_one: '{{count}} en el teléfono',
    pending_other: '{{count}} en el teléfono',
    failed_one: '{{count}} con error',
    failed_other: '{{count}} con error',
    unsent_one:
      '{{count}} elemento sigue en el teléfono de {{name}}, según su última sincronización ({{when}}).',
    unsent_other:
      '{{count}} elementos siguen en el teléfono de {{name}}, según su última sincronización ({{when}}).',
    silent:
      'El teléfono de {{name}} no sincroniza desde {{when}}. Lo registrado después aún no ha llegado.',
    noSyncFor: 'Sin contacto hace {{duration}}',
    days: '{{days}} días',
  },
});
