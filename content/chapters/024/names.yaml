Nemea:
  name: Nemea, Nemeae f.; locative
  de: Nemea
Eurystheus:
  name: Eurystheus, Eurystheī m.
  de: Eurystheus
