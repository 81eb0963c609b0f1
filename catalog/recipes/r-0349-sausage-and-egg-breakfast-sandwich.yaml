id: r-0349
title: Sausage and Egg Breakfast Sandwich
summary: A seared sausage patty, a fried egg and melting Swiss cheese between two crisp chaffles.
categories: [breakfast, pork]
cuisine: american
course: breakfast
meals: [breakfast, lunch]
alsoCalled: [chaffle sandwich, sausage egg and cheese]
standsInFor: [breakfast muffin, English muffin sandwich]
servings: 2
serving: 1 sandwich
minutes: { handsOn: 25, total: 25 }
keeps: { fridgeDays: 2, freezes: true, advice: Wrap in parchment and reheat in the microwave until hot in the middle. }
pan: 10 cm (4 in) mini waffle maker
ingredients:
  - { food: egg, amount: 2, unit: each, group: For the chaffles }
  - { food: mozzarella, amount: 80, unit: g, prep: shredded, group: For the chaffles }
  - { food: sausage-drained, amount: 130, unit: g, group: For the filling }
  - { food: swiss-cheese, amount: 40, unit: g, prep: thinly sliced, group: For the filling }
  - { food: egg, as: frying-eggs, amount: 2, unit: each, group: For the filling }
  - { food: hot-sauce, amount: 1, unit: tsp, group: For the filling }
steps:
  - text: Heat the waffle maker and beat the eggs with the mozzarella. Cook two chaffles per serving, for 3 minutes each, until browned, and cool them on a rack.
    uses: [egg, mozzarella]
  - text: Meanwhile, press the sausage into one thin patty per serving, a little wider than a chaffle. Fry over medium heat for 3 to 4 minutes a side, to 71°C (160°F), then drain off most of the fat.
    uses: [sausage-drained]
    meanwhile: true
  - text: Lay the Swiss cheese on the patties and push them to one side. Crack the eggs into the pan, break the yolks and fry for 90 seconds a side, until set.
    uses: [swiss-cheese, frying-eggs]
  - text: Stack each patty and egg between chaffles, with a shake of the hot sauce.
    uses: [hot-sauce]
picture:
  vessel: board
  layout: stack
  main: breakfast-sandwich
  tilt: 64
