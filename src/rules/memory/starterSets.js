// Topical sets that a user may add. Their names are under `memory.sets`.
export const STARTER_SETS = {
  gospel: ['JHN.3.16', 'ROM.3.23', 'ROM.5.8', 'ROM.6.23', 'ROM.10.9', 'EPH.2.8-EPH.2.9'],
  assurance: ['JHN.5.24', 'JHN.10.28', 'ROM.8.1', 'ROM.8.38-ROM.8.39', 'PHP.1.6', '1JN.5.13'],
  peace: ['PSA.4.8', 'ISA.26.3', 'MAT.6.34', 'JHN.14.27', 'PHP.4.6-PHP.4.7', '1PE.5.7'],
  courage: ['DEU.31.8', 'JOS.1.9', 'PSA.27.1', 'PSA.56.3', 'ISA.41.10', '2TI.1.7'],
  comfort: ['PSA.23.4', 'PSA.34.18', 'PSA.147.3', 'MAT.5.4', 'MAT.11.28', 'REV.21.4'],
  prayer: ['JER.33.3', 'MAT.7.7', 'JHN.15.7', '1TH.5.16-1TH.5.18', 'HEB.4.16', '1JN.5.14'],
  word: ['JOS.1.8', 'PSA.119.11', 'PSA.119.105', 'ISA.40.8', '2TI.3.16-2TI.3.17', 'HEB.4.12'],
  temptation: ['PSA.119.9', 'MAT.26.41', '1CO.10.13', 'GAL.5.16', 'HEB.2.18', 'JAS.4.7'],
  forgiveness: ['PSA.103.12', 'ISA.1.18', 'MAT.6.14', 'EPH.4.32', 'COL.3.13', '1JN.1.9'],
  love: ['MRK.12.30', 'JHN.13.34-JHN.13.35', 'JHN.15.13', '1CO.13.4-1CO.13.7', '1PE.4.8', '1JN.4.19'],
  wisdom: ['PSA.32.8', 'PSA.90.12', 'PRO.3.5-PRO.3.6', 'PRO.9.10', 'ROM.12.2', 'JAS.1.5'],
  children: ['GEN.1.1', 'PSA.118.24', 'PSA.136.1', 'LUK.6.31', 'EPH.6.1', 'HEB.13.8'],
};
