title: Hydra
topic: Wiederholung | Recap
complete: false
