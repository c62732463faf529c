Homerus:
  name: Homērus, Homērī m.
  de: Homer
