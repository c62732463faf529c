Menenius:
  name: Menēnius, Menēniī m.
  de: Menenius
Agrippa:
  name: Agrippa, Agrippae m.
  de: Agrippa
