id: r-0078
title: Prime Rib with Horseradish Cream
summary: A celebration roast, cooked slowly to an even pink and browned at the very end.
categories: [beef-lamb]
cuisine: british
course: main
meals: [dinner]
wantsSide: true
alsoCalled: [roast rib of beef, ribeye roast, roast beef]
servings: 8
serving: 1 thick slice with 2 tablespoons of cream
minutes: { handsOn: 20, total: 730 }
keeps: { fridgeDays: 4, freezes: false, advice: "Carve the remainder thinly and serve it cold, with whatever horseradish cream is left." }
pan: roasting pan with a rack
ingredients:
  - { food: beef-ribeye, amount: 2000, unit: g, prep: "in one piece, tied" }
  - { food: salt, amount: 3, unit: tsp }
  - { food: black-pepper, amount: 2, unit: tsp }
  - { food: rosemary-fresh, amount: 1, unit: tbsp, prep: chopped }
  - { food: mustard-powder, amount: 1, unit: tsp }
  - { food: heavy-cream, amount: 100, unit: ml }
  - { food: sour-cream, amount: 120, unit: g }
  - { food: horseradish, amount: 4, unit: tbsp }
  - { food: chives, amount: 1, unit: tbsp, prep: snipped }
steps:
  - text: The night before, rub the beef with the salt, pepper, rosemary and mustard powder. Leave it bare on a rack in the fridge for 8 hours or more.
    uses: [beef-ribeye, salt, black-pepper, rosemary-fresh, mustard-powder]
  - text: "Roast fat side up at 120°C (250°F) for 2 hours 30 minutes to 3 hours. Go by a thermometer: take it out at 52°C (125°F) for medium-rare, or 63°C (145°F) to meet food safety advice."
  - text: Tent with foil and rest for 30 minutes, while the oven climbs to 260°C (500°F).
  - text: Whip the heavy cream to soft peaks and fold in the sour cream, horseradish and chives. Keep it cold.
    uses: [heavy-cream, sour-cream, horseradish, chives]
    meanwhile: true
  - text: Return the beef to the oven for 6 to 8 minutes, until the fat spits and browns. Untie and carve straight away, with the cream alongside.
picture:
  vessel: round-board
  layout: carved
  main: prime-rib x2
  tucked: [dip-bowl in horseradish-cream, rosemary x2]
  garnish: [flaky-salt]
  tilt: 54
  table: walnut
