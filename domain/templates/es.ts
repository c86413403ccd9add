import type { TemplateTexts } from '.';

export const es: TemplateTexts = {
  barista: {
    name: 'Barista',
    title: 'Barista',
    description:
      'Buscamos barista con don de gentes para nuestra cafetería. Prepararás cafés, servirás desayunos y bollería, cobrarás y mantendrás la barra limpia y bien surtida.\n\nSe valora experiencia con cafetera profesional, pero si tienes ganas te enseñamos. Pedimos puntualidad, calma en las horas punta y poder atender en castellano o catalán.',
    questions: ['¿Has trabajado con cafetera profesional? ¿Dónde?', '¿Cuándo podrías empezar?'],
  },
  waiter: {
    name: 'Camarero/a',
    title: 'Camarero/a de sala',
    description:
      'Necesitamos un refuerzo en sala. Recibirás a los clientes, tomarás comandas, servirás platos y bebidas, cobrarás y ayudarás a montar y a recoger tras el servicio.\n\nBuscamos a alguien a quien le guste trabajar en equipo y no le importe estar de pie. Te enseñamos la carta y el TPV. Hace falta castellano o catalán; se valora el inglés.',
    questions: [
      '¿Has trabajado en sala? ¿Dónde?',
      '¿En qué idiomas puedes atender una mesa?',
      '¿Cuándo podrías empezar?',
    ],
  },
  shop: {
    name: 'Dependiente/a',
    title: 'Dependiente/a de tienda',
    description:
      'Únete al equipo de la tienda. Asesorarás a los clientes, cobrarás en caja, recibirás el género y mantendrás en orden las estanterías y el escaparate.\n\nNo hace falta experiencia. Buscamos a una persona de confianza, a quien le guste el trato con la gente y que pueda atender en castellano o catalán.',
    questions: ['¿Has trabajado de cara al público o en caja?', '¿Cuándo podrías empezar?'],
  },
  hostel: {
    name: 'Recepción',
    title: 'Recepcionista de albergue',
    description:
      'Serás la primera cara que vean nuestros huéspedes. Harás entradas y salidas, gestionarás reservas, atenderás llamadas y mensajes y les recomendarás planes en la ciudad.\n\nNecesitas buen inglés y castellano, y mantener la calma cuando llegan varias personas a la vez. Te formamos en nuestro programa de reservas.',
    questions: ['¿Qué idiomas hablas y con qué nivel?', '¿Has trabajado antes en una recepción?'],
  },
  event: {
    name: 'Eventos',
    title: 'Personal de eventos',
    description:
      'Ampliamos nuestro equipo de eventos. Validarás entradas, recibirás y orientarás al público, llevarás el guardarropa y ayudarás en el montaje y el desmontaje.\n\nAntes de cada evento te lo explicamos todo, así que no hace falta experiencia. La puntualidad es imprescindible y casi todo el turno es de pie.',
    questions: ['¿Has trabajado en eventos? ¿En cuáles?', '¿Qué idiomas hablas?'],
  },
  tutor: {
    name: 'Repaso',
    title: 'Profesor/a de repaso',
    description:
      'Buscamos a una persona paciente para dar repaso a alumnos de primaria y ESO, en clases individuales o en grupos pequeños. Les ayudarás con los deberes, resolverás sus dudas y prepararás con ellos los exámenes.\n\nNos gustaría contar contigo todo el curso. Para trabajar con menores necesitas el certificado negativo de delitos sexuales, que es gratuito.',
    questions: [
      '¿Qué asignaturas puedes dar y hasta qué nivel?',
      '¿Puedes dar clase en catalán, castellano o inglés?',
    ],
  },
  babysitter: {
    name: 'Canguro',
    title: 'Canguro',
    description:
      'Necesitamos a una persona cariñosa y responsable para cuidar de niños y niñas. Los recogerás del colegio, les darás la merienda, jugarás con ellos y les ayudarás con los deberes hasta que vuelva su familia.\n\nNos importa la experiencia con niños y se valora formación en primeros auxilios. Para trabajar con menores necesitas el certificado negativo de delitos sexuales, que es gratuito.',
    questions: ['¿Has cuidado a niños? ¿De qué edades?', '¿Tienes formación en primeros auxilios?'],
  },
  blank: { name: 'En blanco', title: '', description: '', questions: [] },
};
