package importer

// columnDefinitions lists the columns in the template's order, the most used first.
var columnDefinitions = []columnDefinition{
	{
		column: columnName, entity: entityRelation, header: translation{"Naam", "Name"},
		aliases:     "klant,klantnaam,naamklant,relatie,relatienaam,bedrijf,bedrijfsnaam,achternaam,familienaam,customer,customername,company,companyname,fullname,lastname,surname",
		explanation: translation{"Verplicht. De naam op de planning en de factuur.", "Required. The name on the planning and the invoice."},
	},
	{
		column: columnStreet, entity: entityRelation, header: translation{"Straat", "Street"},
		aliases:     "adres,straatnaam,straatenhuisnummer,straatennummer,straatnr,address,streetname,streetaddress,streetandnumber",
		explanation: translation{"Verplicht. Met of zonder huisnummer.", "Required. With or without the house number."},
	},
	{
		column: columnHouseNumber, entity: entityRelation, header: translation{"Huisnummer", "House number"},
		aliases:     "huisnr,hnr,houseno,streetnumber",
		explanation: translation{"Alleen als het niet al bij de straat staat.", "Only when it is not part of the street."},
	},
	{
		column: columnPostcode, entity: entityRelation, header: translation{"Postcode", "Postcode"},
		aliases:     "pc,postnummer,postalcode,zip,zipcode",
		explanation: translation{"Verplicht. 1234 AB in Nederland, 1234 in België.", "Required. 1234 AB in the Netherlands, 1234 in Belgium."},
	},
	{
		column: columnCity, entity: entityRelation, header: translation{"Plaats", "City"},
		aliases:     "woonplaats,plaatsnaam,gemeente,stad,town,place",
		explanation: translation{"Verplicht.", "Required."},
	},
	{
		column: columnEmail, entity: entityRelation, header: translation{"E-mail", "E-mail"},
		aliases:     "mail,emailadres,mailadres,emailaddress",
		explanation: translation{"Eén adres, voor vooraankondigingen en facturen.", "One address, for pre-announcements and invoices."},
	},
	{
		column: columnPhone, entity: entityRelation, header: translation{"Telefoon", "Phone"},
		aliases:     "tel,telnr,telefoonnr,telefoonnummer,telephone,phonenumber,telephonenumber",
		explanation: translation{"Eén nummer, bijvoorbeeld 06-12345678.", "One number, such as 06-12345678."},
	},
	{
		column: columnPrice, entity: entityOrder, header: translation{"Prijs", "Price"},
		aliases:     "bedrag,tarief,prijseur,prijseuro,prijsperbeurt,prijsperkeer,amount,priceeur,pricepervisit",
		explanation: translation{"De prijs per beurt, bijvoorbeeld 18,50.", "The price per visit, such as 18.50."},
	},
	{
		column: columnIntervalWeeks, entity: entitySeries, header: translation{"Interval (weken)", "Interval (weeks)"},
		aliases:     "intervalinweken,frequentieweken,frequentieinweken,weken,omdeweken,intervalinweeks,frequencyweeks,weeks",
		explanation: translation{"Om de hoeveel weken je komt, bijvoorbeeld 4. Vul per rij hooguit één interval of de weeknummers in.", "The number of weeks between visits, such as 4. Fill in at most one interval, or the week numbers, per row."},
	},
	{
		column: columnStartDate, entity: entitySeries, header: translation{"Eerste datum", "First date"},
		aliases:     "startdatum,begindatum,datum,eerstebeurt,volgendebeurt,volgendedatum,startdate,date,firstvisit,nextvisit,nextdate",
		explanation: translation{"Dag-maand-jaar, bijvoorbeeld 2-2-2027. Een datum in het verleden bepaalt alleen het ritme. Zonder interval is het één bezoek.", "Day-month-year, such as 2-2-2027. A date in the past only sets the rhythm. Without an interval it is a single visit."},
	},
	{
		column: columnMinutes, entity: entitySeries, header: translation{"Minuten", "Minutes"},
		aliases:     "min,duur,duurmin,duurminuten,duration,durationmin,durationminutes",
		explanation: translation{"De duur van een bezoek. Leeg is 30.", "The length of a visit. Empty means 30."},
	},
	{
		column: columnEmployee, entity: entitySeries, header: translation{"Medewerker", "Employee"},
		aliases:     "werknemer,glazenwasser,ruitenwasser,cleaner",
		explanation: translation{"De naam of het e-mailadres van een medewerker. Leeg is jijzelf.", "The name or e-mail address of an employee. Empty means yourself."},
	},
	{
		column: columnNotes, entity: entityObject, header: translation{"Notities", "Notes"},
		aliases:     "notitie,opmerking,opmerkingen,bijzonderheden,note,remark,remarks,comment,comments",
		explanation: translation{"Toegangsinformatie voor de glazenwasser.", "Access notes for the cleaner."},
	},
	{
		column: columnObjectLabel, entity: entityObject, header: translation{"Object", "Object"},
		aliases:     "objectnaam,pand,objectlabel,objectname",
		explanation: translation{"Wat je schoonmaakt, bijvoorbeeld Woning of Winkelpui.", "What you clean, such as House or Shop front."},
	},
	{
		column: columnObjectAddress, entity: entityObject, header: translation{"Adres object", "Object address"},
		aliases:     "objectadres,werkadres,workaddress",
		explanation: translation{"Alleen als het object op een ander adres staat.", "Only when the object has another address."},
	},
	{
		column: columnDescription, entity: entityOrder, header: translation{"Omschrijving", "Description"},
		aliases:     "order,orderomschrijving,werk,werkzaamheden,orderdescription,work",
		explanation: translation{"Het werk zoals het op de factuur komt. Leeg is Glasbewassing.", "The work as the invoice names it. Empty means Window cleaning."},
	},
	{
		column: columnCategory, entity: entityOrder, header: translation{"Categorie", "Category"},
		aliases:     "werkcategorie,workcategory",
		explanation: translation{"Een werkcategorie. Een nieuwe wordt aangemaakt.", "A work category. A new one is created."},
	},
	{
		column: columnPriceIncludesVAT, entity: entityOrder, header: translation{"Inclusief btw", "Includes VAT"},
		aliases:     "prijsisinclusiefbtw,priceincludesvat",
		explanation: translation{"Ja of nee. Laat je het leeg, dan vraagt de app het één keer voor het hele bestand.", "Yes or no. When empty, the app asks once for the whole file."},
	},
	{
		column: columnVATRate, entity: entityOrder, header: translation{"Btw-tarief", "VAT rate"},
		aliases:     "btw,btwpercentage,vat,vatpercentage",
		explanation: translation{"Een percentage. Leeg is 21.", "A percentage. Empty means 21."},
	},
	{
		column: columnVATMode, entity: entityOrder, header: translation{"Btw-regeling", "VAT mode"},
		aliases:     "btwmodus,btwsoort",
		explanation: translation{"Normaal, verlegd of G-rekening. Leeg is normaal.", "Normal, reverse charge or G-account. Empty means normal."},
	},
	{
		column: columnGAccountPercent, entity: entityOrder, header: translation{"G-rekening (%)", "G-account (%)"},
		aliases:     "grekeningpercentage,gaccountpercent",
		explanation: translation{"Het deel dat naar de G-rekening gaat.", "The share that is paid to the G-account."},
	},
	{
		column: columnIntervalDays, entity: entitySeries, header: translation{"Interval (dagen)", "Interval (days)"},
		aliases:     "intervalindagen,dagen,intervalindays,days",
		explanation: translation{"Om de hoeveel dagen je komt.", "The number of days between visits."},
	},
	{
		column: columnIntervalMonths, entity: entitySeries, header: translation{"Interval (maanden)", "Interval (months)"},
		aliases:     "intervalinmaanden,maanden,intervalinmonths,months",
		explanation: translation{"Om de hoeveel maanden je komt, op dezelfde weekdag van de maand.", "The number of months between visits, on the same weekday of the month."},
	},
	{
		column: columnWeekNumbers, entity: entitySeries, header: translation{"Weeknummers", "Week numbers"},
		aliases:     "weeknummer,weeknrs,weeknumber",
		explanation: translation{"Bijvoorbeeld 10, 20, 30. Ze herhalen elk jaar.", "Such as 10, 20, 30. They repeat every year."},
	},
	{
		column: columnWeekday, entity: entitySeries, header: translation{"Weekdag", "Weekday"},
		aliases:     "dag,vastedag,day",
		explanation: translation{"Bijvoorbeeld dinsdag. Leeg is de dag van de eerste datum, of anders maandag.", "Such as Tuesday. Empty means the day of the first date, or else Monday."},
	},
	{
		column: columnExcludedWeekdays, entity: entitySeries, header: translation{"Niet op", "Not on"},
		aliases:     "uitgeslotendagen,excludedweekdays",
		explanation: translation{"Bij een interval in dagen: de dagen die je overslaat, bijvoorbeeld zaterdag, zondag.", "With an interval in days: the days to leave out, such as Saturday, Sunday."},
	},
	{
		column: columnEndDate, entity: entitySeries, header: translation{"Einddatum", "End date"},
		aliases:     "laatstedatum,lastdate",
		explanation: translation{"De laatste dag van de reeks. Leeg is doorlopend.", "The last day of the series. Empty means no end."},
	},
	{
		column: columnSeriesNote, entity: entitySeries, header: translation{"Notitie bij bezoek", "Visit note"},
		explanation: translation{"Een notitie bij elk bezoek van de reeks.", "A note on every visit of the series."},
	},
	{
		column: columnRoutePosition, entity: entityObject, header: translation{"Routevolgorde", "Route position"},
		aliases:     "volgorde,routeorder",
		explanation: translation{"De plaats in de looproute. Leeg is op postcode en huisnummer.", "The position in the route. Empty means by postcode and house number."},
	},
	{
		column: columnKind, entity: entityRelation, header: translation{"Soort", "Kind"},
		aliases:     "soortrelatie,relatiesoort,relatietype,relationtype",
		explanation: translation{"Klant of opdrachtgever. Leeg is klant.", "Customer or client. Empty means customer."},
	},
	{
		column: columnPayingClient, entity: entityRelation, header: translation{"Opdrachtgever", "Paying client"},
		aliases:     "betalendeopdrachtgever,factuurnaar,billedto",
		explanation: translation{"De naam of koppelcode van de opdrachtgever die betaalt. Die staat in dit bestand of al in Zeemplan.", "The name or link code of the client who pays. It is in this file or already in Zeemplan."},
	},
	{
		column: columnContactPerson, entity: entityRelation, header: translation{"Contactpersoon", "Contact person"},
		aliases:     "contact,tav,contactname",
		explanation: translation{"De persoon die je aanspreekt.", "The person you deal with."},
	},
	{
		column: columnCountry, entity: entityRelation, header: translation{"Land", "Country"},
		aliases:     "landcode,countrycode",
		explanation: translation{"Bijvoorbeeld NL of BE. Leeg is het land van je bedrijf.", "Such as NL or BE. Empty means your company’s country."},
	},
	{
		column: columnVATNumber, entity: entityRelation, header: translation{"Btw-nummer", "VAT number"},
		aliases:     "btwnr,btwid,vatno,vatid",
		explanation: translation{"Met landcode. Nodig als de btw verlegd is.", "With the country code. Needed for reverse-charged VAT."},
	},
	{
		column: columnCocNumber, entity: entityRelation, header: translation{"KvK- of KBO-nummer", "Registration number"},
		aliases:     "kvk,kvknr,kvknummer,kbo,kbonummer,ondernemingsnummer,cocnumber,chambernumber",
		explanation: translation{"Het nummer in het handelsregister.", "The number in the business register."},
	},
	{
		column: columnAnnounceEmail, entity: entityRelation, header: translation{"Aankondigen per e-mail", "Announce by e-mail"},
		aliases:     "announceemail",
		explanation: translation{"Ja of nee. Leeg is ja.", "Yes or no. Empty means yes."},
	},
	{
		column: columnAnnounceSMS, entity: entityRelation, header: translation{"Aankondigen per sms", "Announce by SMS"},
		aliases:     "announcesms",
		explanation: translation{"Ja of nee. Leeg is nee.", "Yes or no. Empty means no."},
	},
	{
		column: columnLeadDays, entity: entityRelation, header: translation{"Dagen vooraf", "Lead days"},
		explanation: translation{"1 tot 14. Leeg is de standaard van je bedrijf.", "1 to 14. Empty means your company’s default."},
	},
	{
		column: columnPaysOnSite, entity: entityRelation, header: translation{"Betaalt aan de deur", "Pays on site"},
		explanation: translation{"Ja of nee. Leeg is nee.", "Yes or no. Empty means no."},
	},
	{
		column: columnInvoicePerCustomer, entity: entityRelation, header: translation{"Factuur per klant", "Invoice per customer"},
		explanation: translation{"Voor een opdrachtgever: ja of nee. Leeg is nee.", "For a client: yes or no. Empty means no."},
	},
	{
		column: columnActive, entity: entityRelation, header: translation{"Actief", "Active"},
		explanation: translation{"Ja of nee. Leeg is ja.", "Yes or no. Empty means yes."},
	},
	{
		column: columnLinkCode, entity: entityRelation, header: translation{"Koppelcode", "Link code"},
		explanation: translation{"Alleen om relaties met dezelfde naam uit elkaar te houden: geef elk een eigen code.", "Only to tell relations with the same name apart: give each its own code."},
	},
	{
		column: columnFirstName, entity: entityRelation, header: translation{"Voornaam", "First name"},
		aliases: "voorletters,initials",
	},
	{
		column: columnNameInfix, entity: entityRelation, header: translation{"Tussenvoegsel", "Name infix"},
		aliases: "voorvoegsel",
	},
	{
		column: columnHouseNumberSuffix, entity: entityRelation, header: translation{"Toevoeging", "House number suffix"},
		aliases: "toev,huisnummertoevoeging,addition",
	},
	{
		column: columnMobile, entity: entityRelation, header: translation{"Mobiel", "Mobile"},
		aliases: "gsm,gsmnummer,mobielnummer,mobilephone,mobilenumber",
	},
	{
		column: columnGrossPrice, entity: entityOrder, header: translation{"Prijs incl. btw", "Price incl. VAT"},
		aliases: "prijsincl,prijsinclusiefbtw,bedraginclbtw,priceincludingvat",
	},
	{
		column: columnNetPrice, entity: entityOrder, header: translation{"Prijs excl. btw", "Price excl. VAT"},
		aliases: "prijsexcl,prijsexbtw,prijsexclusiefbtw,bedragexclbtw,priceexcludingvat",
	},
	{
		column: columnInterval, entity: entitySeries, header: translation{"Frequentie", "Frequency"},
		aliases: "interval,herhaling,recurrence",
	},
	{
		column: columnOriginalRow, entity: entityNone, header: translation{"Oorspronkelijke rij", "Original row"},
	},
	{
		column: columnRejectionReason, entity: entityNone, header: translation{"Reden van afwijzing", "Reason for rejection"},
	},
}
