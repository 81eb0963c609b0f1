id: r-0501
title: Salted Caramel Sauce
summary: A true cooked caramel that stays pourable, for ice cream, cheesecake or coffee.
categories: [sauces, desserts]
cuisine: american
course: sauce
meals: []
alsoCalled: [caramel syrup, butterscotch sauce, sugar-free caramel]
standsInFor: [caramel sauce, dulce de leche]
servings: 10
serving: 1½ tablespoons
minutes: { handsOn: 15, total: 30 }
keeps: { fridgeDays: 14, freezes: true, advice: It stiffens in the cold without turning gritty. Warm the jar in hot water. }
ingredients:
  - { food: allulose, amount: 130, unit: g }
  - { food: water, amount: 2, unit: tbsp }
  - { food: butter-unsalted, amount: 50, unit: g, prep: cubed }
  - { food: heavy-cream, amount: 160, unit: ml, prep: warmed }
  - { food: vanilla, amount: 1, unit: tsp }
  - { food: salt, amount: 0.5, unit: tsp }
steps:
  - text: Boil the allulose and water in a deep, pale pan over medium heat for 6 to 8 minutes, swirling, until the colour of strong tea.
    uses: [allulose, water]
  - text: Pull it off the heat and whisk in the butter, then the cream. Keep your hands back, as it foams up fiercely.
    uses: [butter-unsalted, heavy-cream]
  - text: Simmer for 4 minutes, until it falls from the spoon in a thread, and add the vanilla and salt.
    uses: [vanilla, salt]
  - text: Cool for 15 minutes. It looks thin at first and thickens as it stands.
picture:
  vessel: jar
  layout: swirled
  sauce: caramel
  garnish: [flaky-salt x40]
  side: spoon in caramel
  table: slate
  cloth: cream
