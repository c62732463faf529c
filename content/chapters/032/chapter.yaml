title: Cyclōps
topic: Wiederholung | Recap
complete: false
