id: r-0372
title: Greek Yogurt Bowl with Raspberries and Seeds
summary: Thick yogurt enriched with cream, under crushed raspberries and warm toasted seeds.
categories: [breakfast, snacks]
cuisine: greek
course: breakfast
meals: [breakfast, snack]
alsoCalled: [yogurt parfait, yoghurt bowl]
standsInFor: [yogurt and granola]
servings: 2
serving: 1 bowl
minutes: { handsOn: 7, total: 10 }
keeps: { fridgeDays: 2, freezes: false, advice: "Layer the yogurt and fruit in jars, and keep the seeds dry until you eat." }
ingredients:
  - { food: pumpkin-seed, amount: 20, unit: g }
  - { food: salt, amount: 1, unit: pinch }
  - { food: hemp-hearts, amount: 2, unit: tbsp }
  - { food: yogurt-greek, amount: 200, unit: g }
  - { food: heavy-cream, amount: 3, unit: tbsp }
  - { food: vanilla, amount: 0.25, unit: tsp }
  - { food: raspberry, amount: 50, unit: g }
steps:
  - text: Toast the pumpkin seeds with the salt in a dry pan over medium heat for 3 minutes, until they pop. Tip onto a plate and mix with the hemp hearts.
    uses: [pumpkin-seed, salt, hemp-hearts]
  - text: Whisk the yogurt, cream and vanilla for 1 minute, until light, and spoon into bowls.
    uses: [yogurt-greek, heavy-cream, vanilla]
  - text: Crush half the raspberries with a fork and ripple them through. Top with the whole berries and the seeds.
    uses: [raspberry]
picture:
  vessel: bowl
  layout: swirled
  sauce: raspberry-yogurt
  topping: [raspberry x7]
  garnish: [pumpkin-seed x26, hemp-hearts]
