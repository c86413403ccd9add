export const en = {
  barista: {
    name: 'Barista',
    title: 'Barista',
    description:
      'We are looking for a friendly barista for our café. You will make coffees, serve breakfasts and pastries, take payments and keep the counter clean and stocked.\n\nExperience with an espresso machine helps, but we will teach you if you are keen. You need to be on time, stay calm in the rush and be able to serve customers in Spanish or Catalan.',
    questions: ['Have you worked with an espresso machine before? Where?', 'When could you start?'],
  },
  waiter: {
    name: 'Waiter',
    title: 'Waiter or waitress',
    description:
      'We need another pair of hands on the floor. You will welcome guests, take orders, serve food and drinks, take payments and help to set up and clear after service.\n\nYou should enjoy working in a team and not mind being on your feet. We will show you the menu and the till. You need Spanish or Catalan; English is a plus.',
    questions: [
      'Have you waited tables before? Where?',
      'Which languages can you serve a table in?',
      'When could you start?',
    ],
  },
  shop: {
    name: 'Shop assistant',
    title: 'Shop assistant',
    description:
      'Join us in the shop. You will help customers find what they need, work the till, unpack deliveries and keep the shelves and displays tidy.\n\nNo experience is needed. We are looking for someone reliable who likes talking to people and can do so in Spanish or Catalan.',
    questions: ['Have you worked with customers or on a till before?', 'When could you start?'],
  },
  hostel: {
    name: 'Hostel reception',
    title: 'Hostel receptionist',
    description:
      'Be the first face our guests see. You will check them in and out, manage bookings, answer calls and messages, and share your tips on the city.\n\nYou need good English and Spanish, and a cool head when several people arrive at once. We will train you on our booking system.',
    questions: ['Which languages do you speak, and how well?', 'Have you worked at a reception desk before?'],
  },
  event: {
    name: 'Event staff',
    title: 'Event staff',
    description:
      'We are adding people to our events team. You will check tickets, welcome and guide guests, look after the cloakroom and help with setting up and packing down.\n\nYou get a briefing before each event, so no experience is needed. Punctuality is essential, and most of the shift is on your feet.',
    questions: ['Have you worked at events before? Which?', 'Which languages do you speak?'],
  },
  tutor: {
    name: 'Tutor',
    title: 'After-school tutor',
    description:
      'We are looking for a patient tutor for primary and secondary pupils, one to one or in small groups. You will help with homework, go over what they found hard in class and prepare them for exams.\n\nWe would like you to stay for the school year. To work with minors you need the certificate of no sexual offences, which is free to request.',
    questions: [
      'Which subjects can you teach, and up to what level?',
      'Can you teach in Catalan, Spanish or English?',
    ],
  },
  babysitter: {
    name: 'Babysitter',
    title: 'Babysitter',
    description:
      'We need a caring, responsible person to look after children. You will pick them up from school, give them a snack, play with them and help with homework until their family is back.\n\nExperience with children matters to us, and first aid training is a plus. To work with minors you need the certificate of no sexual offences, which is free to request.',
    questions: ['Have you looked after children? Of what ages?', 'Do you have any first aid training?'],
  },
  blank: { name: 'Blank', title: '', description: '', questions: [] },
};
