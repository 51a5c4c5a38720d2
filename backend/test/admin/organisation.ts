/** Two sites as an administrator would first load them, in the order of import. */
export const organisation = {
  sites: `code,name,timeZone,currency
MILL,Old Mill,Europe/London,GBP
QUAY,Quayside,America/Chicago,USD
`,
  users: `email,name,role,site,labourRate,active
ada@example.org,Ada,engineer,MILL,40.00,yes
bo@example.org,Bo,supervisor,MILL,55.00,yes
cy@example.org,Cy,requester,MILL,,yes
di@example.org,Di,engineer,QUAY,38.1250,yes
`,
  stores: `code,name,site
CAGE,Parts cage,MILL
SHED,Shed,QUAY
`,
  sops: `code,title,step,mandatory
BELT,Belt change,Lock off,yes
BELT,Belt change,Tidy up,no
LOOK,Daily look,Guards fitted,yes
`,
  assets: `code,name,site,location,parent,tags,warnings,status,inspectionSop
CRANE,Crane,QUAY,,,T-FAN,,active,
FAN,"'=Fan, 2"" duct",MILL,Roof,HALL,T-FAN|007,'-5 °C at night|Loud,active,LOOK
HALL,Hall,MILL,,,T-HALL,,down,
`,
  parts: `code,name,site,unitCost,uom,tags
V-BELT,V-belt,MILL,1.2340,each,036000291452
`,
  stock: `part,store,onHand
V-BELT,CAGE,5
`,
  meters: `code,asset,name,unit,tags,lastValue,lastAt,triggerInterval,nextTriggerAt,sop
FAN-H,FAN,Run hours,h,T-HOURS,900,2025-07-01T08:00:00Z,500,1000,BELT
`,
  jobs: `number,asset,description,sop,assignees,priority,dueAt
WO-1,FAN,Belt squeals,BELT,ada@example.org,2,2030-07-15
`,
  histories: `reference,asset,completedAt,description,cause,actionTaken,downtimeMinutes,cost,planned
H-1,FAN,2025-06-14,Service,,Greased,0,86.40,yes
,FAN,2025-08-01T10:30:00Z,Credit note,Faulty belt,,95,-6.40,no
`,
};
