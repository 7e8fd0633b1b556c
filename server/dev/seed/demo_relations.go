package seed

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/textnorm"
)

const (
	householdCount = 300
	// Each finished visit costs an invoice and its PDF, so only businesses have a long history.
	businessHistoryWeekCount  = 10
	householdHistoryWeekCount = 2
)

var (
	surnames = strings.Split("Mulder,Smit,Peters,De Wit,Hoekstra,Yıldız,Jansen,Van Dijk,Bos,Vos,Hendriks,Dekker,Brouwer,De Graaf,"+
		"Van Leeuwen,Kok,El Idrissi,Postma,Willems,Van der Meer,Kramer,Schouten,Van Beek,Hofman,Prins,Blom,Huisman,Kuiper,Veenstra,"+
		"Wolters,Groen,Sanders,Koster,Van den Berg,Timmermans,Nguyen,Martens,Scholten,Dijkstra,Verhoeven,Maas,Evers,Lammers,Bosman,"+
		"Van Loon,Molenaar,Ten Have,Kroon,Wiersma,Öztürk,Zijlstra,Roos,Driessen", ",")
	streets = strings.Split("Wilhelminasingel,Emmastraat,Kerkstraat,Molenweg,Lindenlaan,Assendorperstraat,Van Karnebeekstraat,"+
		"Veerallee,Prins Hendrikstraat,Rembrandtlaan,Beukenallee,Hortensiastraat,Zuiderkerkstraat,Eikenstraat,Tesselschadestraat", ",")
	accessNotes = []string{"Code zijpoort 1408. Hond in de tuin.", "Achterom via de steeg.", "Buitenkraan naast de schuur."}
)

// demoCustomer is a customer with one object, one order and one series.
type demoCustomer struct {
	name, street, objectLabel, description, category string
	amountCents                                      int64
	minutes, intervalWeeks                           int
	isHousehold, hasClient                           bool
}

var businesses = []demoCustomer{
	{"Bakkerij Van Loon", "Diezerstraat 41", "Winkelpui", "Ramen buitenzijde", "Glas", 2750, 25, 1, false, false},
	{"VvE Lindenhof", "Lindenlaan 14", "Trappenhuis A", "Ramen buitenzijde", "Glas", 8500, 120, 2, false, true},
	{"Tandarts De Brug", "Brugstraat 9", "Praktijk", "Ramen binnen en buiten", "Glas", 4500, 45, 2, false, false},
	{"Hotel Zeezicht", "Stationsplein 3", "Lobby", "Glasgevel en entree", "Glas", 25000, 180, 2, false, false},
	{"Kapsalon ’t Knipje", "Emmastraat 2", "Winkelpui", "Etalage", "Glas", 2000, 20, 1, false, false},
	{"Café De Zon", "Grote Markt 1", "Terras", "Terrasschermen", "Glas", 3500, 30, 1, false, false},
	{"Slagerij Bos", "Assendorperstraat 88", "Winkelpui", "Etalage en luifel", "Glas", 3000, 25, 1, false, false},
	{"VvE De Molenwerf", "Molenweg 102", "Parkeergarage", "Vloer schrobben", "Schoonmaak", 32000, 240, 4, false, true},
	{"Basisschool De Regenboog", "Hortensiastraat 60", "Hoofdgebouw", "Dakgoten reinigen", "Dakgoten", 18000, 150, 8, false, false},
	{"Notariskantoor Prins", "Burgemeester van Roijensingel 7", "Kantoor", "Kantoorschoonmaak", "Schoonmaak", 9500, 90, 1, false, false},
	{"Fysiotherapie Veerallee", "Veerallee 21", "Praktijk", "Ramen buitenzijde", "Glas", 4000, 40, 2, false, false},
	{"VvE Parkzicht", "Rembrandtlaan 200", "Galerij", "Galerij en entree", "Schoonmaak", 14000, 150, 2, false, true},
	{"Bloemenhuis Roos", "Luttekestraat 12", "Winkelpui", "Etalage", "Glas", 2250, 20, 1, false, false},
	{"Restaurant Het Anker", "Thorbeckegracht 30", "Serre", "Serre buitenzijde", "Glas", 6500, 60, 1, false, false},
}

func (s *demoSeeder) seedRelations(ctx context.Context) error {
	client, err := s.Relations.CreateRelation(ctx, s.actor, contract.RelationInput{
		Kind: new(contract.RelationKindClient), Name: "Beheer IJsselstad", ContactPerson: new("Femke de Graaf"),
		Street: "Hanzelaan 276", Postcode: "8017 JJ", City: "Zwolle",
		Email: new("facturen@ijsselstad.example"), VATNumber: new("NL002455799B11"), CocNumber: new("34567890"),
	})
	if err != nil {
		return err
	}
	for index, business := range businesses {
		// Businesses are spread over all seven days, so that every day has work.
		if err := s.seedCustomer(ctx, business, index, index%7+1, client.ID); err != nil {
			return err
		}
	}
	for index := range householdCount {
		streetIndex := index % len(streets)
		household := demoCustomer{
			name:        "Fam. " + surnames[index%len(surnames)],
			street:      fmt.Sprintf("%s %d", streets[streetIndex], 2+index/len(streets)*4),
			objectLabel: "Woning", description: "Ramen buitenzijde", category: "Glas",
			amountCents: 1750 + 250*s.random.Int64N(10), minutes: 30 + 5*s.random.IntN(8), intervalWeeks: 4, isHousehold: true,
		}
		if err := s.seedCustomer(ctx, household, index, streetIndex%5+1, client.ID); err != nil {
			return err
		}
	}
	// A customer with an order and nothing planned.
	_, err = s.Relations.CreateRelation(ctx, s.actor, contract.RelationInput{
		Name: "Fam. Bijlsma", Street: "Kerkstraat 33", Postcode: "8013 AC", City: "Zwolle", AmountCents: new(int64(2250)), PriceIncludesVAT: new(true),
	})
	return err
}

func (s *demoSeeder) seedCustomer(ctx context.Context, customer demoCustomer, index, weekday int, clientID uuid.UUID) error {
	mailbox := strings.NewReplacer(" ", "", ".", "", "'", "").Replace(textnorm.FoldText(customer.name))
	input := contract.RelationInput{
		Name: customer.name, Street: customer.street, City: "Zwolle",
		Postcode:    fmt.Sprintf("80%d A%c", 11+index%len(streets), 'A'+rune(index%len(streets))),
		Phone:       new(fmt.Sprintf("06 1234 %04d", index)),
		AnnounceSMS: new(index%3 == 0),
	}
	if index%12 != 11 {
		input.Email = new(fmt.Sprintf("%s%d@example.com", mailbox, index))
	}
	if !customer.isHousehold {
		input.CocNumber = new(fmt.Sprintf("5012%04d", index))
	}
	if customer.hasClient {
		input.ParentClientID = &clientID
	}
	relation, err := s.Relations.CreateRelation(ctx, s.actor, input)
	if err != nil {
		return err
	}
	objectInput := contract.ObjectInput{RelationID: relation.ID, Label: customer.objectLabel}
	if index%4 == 0 {
		objectInput.Notes = &accessNotes[index%len(accessNotes)]
	}
	object, err := s.Relations.CreateObject(ctx, s.actor, objectInput)
	if err != nil {
		return err
	}
	order, err := s.Relations.CreateOrder(ctx, s.actor, contract.OrderInput{
		ObjectID: object.ID, CategoryID: new(s.categoryIDs[customer.category]), Description: customer.description,
		AmountCents: customer.amountCents, PriceIncludesVAT: &customer.isHousehold,
	})
	if err != nil {
		return err
	}
	historyWeekCount := businessHistoryWeekCount
	if customer.isHousehold {
		historyWeekCount = householdHistoryWeekCount
	}
	_, err = s.Planning.CreateSeries(ctx, s.actor, contract.SeriesInput{
		ObjectID: object.ID, OrderIds: []uuid.UUID{order.ID}, EmployeeID: s.employeeIDs[index%len(s.employeeIDs)],
		Recurrence: contract.RecurrenceWeek, Interval: &customer.intervalWeeks, Weekday: &weekday, Minutes: customer.minutes,
		StartDate: s.today.StartOfWeek().AddDays((s.random.IntN(customer.intervalWeeks) - historyWeekCount) * 7),
	})
	return err
}
