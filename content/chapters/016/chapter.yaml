title: Arīōn et delphīnus
topic: Wiederholung | Revision
complete: true
