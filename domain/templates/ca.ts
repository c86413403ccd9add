import type { TemplateTexts } from '.';

export const ca: TemplateTexts = {
  barista: {
    name: 'Barista',
    title: 'Barista',
    description:
      'Busquem barista de tracte amable per a la nostra cafeteria. Prepararàs cafès, serviràs esmorzars i brioixeria, cobraràs i mantindràs la barra neta i proveïda.\n\nValorem l’experiència amb cafetera professional, però si en tens ganes te n’ensenyem. Demanem puntualitat, calma a les hores punta i poder atendre en català o castellà.',
    questions: ['Has treballat amb cafetera professional? On?', 'Quan podries començar?'],
  },
  waiter: {
    name: 'Cambrer/a',
    title: 'Cambrer/a de sala',
    description:
      'Necessitem un reforç a la sala. Rebràs els clients, prendràs comandes, serviràs plats i begudes, cobraràs i ajudaràs a muntar i a recollir després del servei.\n\nBusquem algú a qui agradi treballar en equip i que aguanti bé dempeus. T’ensenyem la carta i el TPV. Cal català o castellà; valorem l’anglès.',
    questions: [
      'Has treballat a sala? On?',
      'En quins idiomes pots atendre una taula?',
      'Quan podries començar?',
    ],
  },
  shop: {
    name: 'Dependent/a',
    title: 'Dependent/a de botiga',
    description:
      'Suma’t a l’equip de la botiga. Assessoraràs els clients, cobraràs a caixa, rebràs el gènere i mantindràs endreçats els prestatges i l’aparador.\n\nNo cal experiència. Busquem una persona de confiança, a qui agradi el tracte amb la gent i que pugui atendre en català o castellà.',
    questions: ['Has treballat de cara al públic o a caixa?', 'Quan podries començar?'],
  },
  hostel: {
    name: 'Recepció',
    title: 'Recepcionista d’alberg',
    description:
      'Seràs la primera cara que vegin els nostres hostes. Faràs entrades i sortides, gestionaràs reserves, atendràs trucades i missatges i els recomanaràs plans a la ciutat.\n\nNecessites un bon anglès i castellà, i mantenir la calma quan arriba molta gent alhora. Et formem en el nostre programa de reserves.',
    questions: ['Quins idiomes parles i amb quin nivell?', 'Has treballat mai en una recepció?'],
  },
  event: {
    name: 'Esdeveniments',
    title: 'Personal d’esdeveniments',
    description:
      'Ampliem el nostre equip d’esdeveniments. Validaràs entrades, rebràs i orientaràs el públic, portaràs el guarda-roba i ajudaràs en el muntatge i el desmuntatge.\n\nAbans de cada acte t’ho expliquem tot, així que no cal experiència. La puntualitat és imprescindible i gairebé tot el torn es fa dempeus.',
    questions: ['Has treballat en esdeveniments? En quins?', 'Quins idiomes parles?'],
  },
  tutor: {
    name: 'Repàs',
    title: 'Professor/a de repàs',
    description:
      'Busquem una persona pacient per fer repàs a alumnes de primària i ESO, en classes individuals o en grups petits. Els ajudaràs amb els deures, els resoldràs dubtes i preparareu els exàmens.\n\nEns agradaria comptar amb tu tot el curs. Per treballar amb menors necessites el certificat negatiu de delictes sexuals, que és gratuït.',
    questions: [
      'De quines assignatures pots fer classe i fins a quin nivell?',
      'Pots fer classe en català, castellà o anglès?',
    ],
  },
  babysitter: {
    name: 'Cangur',
    title: 'Cangur',
    description:
      'Necessitem una persona afectuosa i responsable per tenir cura d’infants. Els recolliràs de l’escola, els donaràs el berenar, jugareu plegats i els ajudaràs amb els deures fins que torni la família.\n\nEns importa l’experiència amb infants i valorem la formació en primers auxilis. Per treballar amb menors necessites el certificat negatiu de delictes sexuals, que és gratuït.',
    questions: ['Has tingut cura d’infants? De quines edats?', 'Tens formació en primers auxilis?'],
  },
  blank: { name: 'En blanc', title: '', description: '', questions: [] },
};
