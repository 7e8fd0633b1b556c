package importer

import "zeemplan/server/internal/contract"

// column identifies a spreadsheet column. Its value is the field of an ImportError.
type column string

const (
	columnName               column = "name"
	columnFirstName          column = "firstName"
	columnNameInfix          column = "nameInfix"
	columnStreet             column = "street"
	columnHouseNumber        column = "houseNumber"
	columnHouseNumberSuffix  column = "houseNumberSuffix"
	columnPostcode           column = "postcode"
	columnCity               column = "city"
	columnCountry            column = "country"
	columnEmail              column = "email"
	columnPhone              column = "phone"
	columnMobile             column = "mobile"
	columnContactPerson      column = "contactPerson"
	columnKind               column = "kind"
	columnPayingClient       column = "payingClient"
	columnVATNumber          column = "vatNumber"
	columnCocNumber          column = "cocNumber"
	columnAnnounceEmail      column = "announceEmail"
	columnAnnounceSMS        column = "announceSms"
	columnLeadDays           column = "leadDays"
	columnPaysOnSite         column = "paysOnSite"
	columnInvoicePerCustomer column = "invoicePerCustomer"
	columnActive             column = "active"
	columnLinkCode           column = "linkCode"

	columnObjectLabel   column = "objectLabel"
	columnObjectAddress column = "objectAddress"
	columnNotes         column = "notes"
	columnRoutePosition column = "routePosition"

	columnDescription      column = "description"
	columnPrice            column = "price"
	columnGrossPrice       column = "grossPrice"
	columnNetPrice         column = "netPrice"
	columnPriceIncludesVAT column = "priceIncludesVat"
	columnVATRate          column = "vatRate"
	columnVATMode          column = "vatMode"
	columnGAccountPercent  column = "gAccountPercent"
	columnCategory         column = "category"

	columnInterval         column = "interval"
	columnIntervalDays     column = "intervalDays"
	columnIntervalWeeks    column = "intervalWeeks"
	columnIntervalMonths   column = "intervalMonths"
	columnWeekNumbers      column = "weekNumbers"
	columnStartDate        column = "startDate"
	columnEndDate          column = "endDate"
	columnWeekday          column = "weekday"
	columnExcludedWeekdays column = "excludedWeekdays"
	columnMinutes          column = "minutes"
	columnEmployee         column = "employee"
	columnSeriesNote       column = "seriesNote"

	// The download of rejected rows adds these two, which an import passes over.
	columnOriginalRow     column = "originalRow"
	columnRejectionReason column = "rejectionReason"
)

// entity is the record that a column fills.
type entity int

const (
	entityNone entity = iota
	entityRelation
	entityObject
	entityOrder
	entitySeries
)

var (
	requiredColumns = []column{columnName, columnStreet, columnPostcode, columnCity}
	// customerKeyColumns link a row of the additions sheet to its customer.
	customerKeyColumns = []column{columnName, columnPostcode, columnLinkCode}
	dateColumns        = []column{columnStartDate, columnEndDate}
)

// translation is a text for users in both languages.
type translation struct{ dutch, english string }

func (t translation) translate(language contract.Language) string {
	if language == contract.LanguageEN {
		return t.english
	}
	return t.dutch
}

type columnDefinition struct {
	column column
	entity entity
	header translation
	// aliases are further headers, separated by commas, in the form that foldKeyword returns.
	aliases string
	// explanation is empty for a column that is recognized but is not in the template.
	explanation translation
}

func (d columnDefinition) isInTemplate() bool { return d.explanation != translation{} }

var definitionByColumn = indexDefinitions()

func indexDefinitions() map[column]columnDefinition {
	definitions := map[column]columnDefinition{}
	for _, definition := range columnDefinitions {
		definitions[definition.column] = definition
	}
	return definitions
}
