Europa:
  name: Eurōpa, Eurōpae f.
  de: Europa
Midas:
  name: Midās, Midae m.
  de: Midas
