export const demoPeople = {
  guest: { phone: '+79000000001', name: 'Анна', role: 'a guest with points and visits' },
  friend: { phone: '+79000000002', name: 'Борис', role: 'a guest' },
  waiter: { phone: '+79000000003', name: 'Олег', role: 'staff of «Тесто и пар»' },
  manager: { phone: '+79000000004', name: 'Марина', role: 'manager of «Тесто и пар»' },
};

/** They sign in like anybody else, with a random code. */
export const testLogins = Object.values(demoPeople);
