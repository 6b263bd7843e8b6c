const pt = {
  share: 'Compartilhar',
  sharedImage: 'Imagem compartilhada',
  download: 'Baixar',
  close: 'Fechar',
  settings: 'Ajustes do aparelho',
  settingsHint: 'No navegador, as permissões ficam ao lado do endereço.',
  cardPage: 'Pagamento com cartão',
  reminder: 'Sua sessão está chegando.',
  zoomIn: 'Aproximar',
  zoomOut: 'Afastar',
};

const en: typeof pt = {
  share: 'Share',
  sharedImage: 'Shared image',
  download: 'Download',
  close: 'Close',
  settings: 'Device settings',
  settingsHint: 'In a browser, permissions are beside the address.',
  cardPage: 'Card payment',
  reminder: 'Your session is coming up.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};

/** Like a phone's own dialogs, the stand-ins follow the system's language. */
export const systemText = () => (navigator.language.startsWith('pt') ? pt : en);
