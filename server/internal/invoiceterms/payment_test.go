package invoiceterms_test

import (
	"fmt"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/internal/invoiceterms"
	"zeemplan/server/internal/model"
)

func TestBuildStructuredCommunication_EndsWithTheCheckDigits(t *testing.T) {
	for invoiceNumber, expectedReference := range map[string]string{
		"108068171": "+++010/8068/17183+++",
		"0097":      "+++000/0000/09797+++",
	} {
		assert.Equal(t, expectedReference, invoiceterms.BuildStructuredCommunication(invoiceNumber))
	}
}

func TestBuildStructuredCommunication_DiffersPerPrefixAndSerial(t *testing.T) {
	numbersByReference := map[string]string{}
	for _, prefix := range []string{"", "F", "G", "F0", "2027", "2027-", "2028-", "F2027-", "F2028-", "ZP/27/"} {
		for serial := 1; serial <= 10_500; serial++ {
			number := prefix + fmt.Sprintf("%04d", serial)

			reference := invoiceterms.BuildStructuredCommunication(number)

			require.Empty(t, numbersByReference[reference], "%s repeats reference %s", number, reference)
			numbersByReference[reference] = number
		}
	}
}

func TestBuildStructuredCommunication_IsValidForAPrefixedNumber(t *testing.T) {
	digits := strings.NewReplacer("+", "", "/", "").Replace(invoiceterms.BuildStructuredCommunication("F2027-0042"))

	value, err := strconv.Atoi(digits)

	require.NoError(t, err)
	assert.Equal(t, value/100%97, value%100%97)
}

func TestListTransfers_DeductsAPaymentFromTheRegularAccountFirst(t *testing.T) {
	for paidCents, expectedCents := range map[int64][2]int64{0: {84700, 36300}, 10000: {74700, 36300}, 100000: {0, 21000}, 121000: {0, 0}} {
		invoice := model.Invoice{TotalCents: 121000, GAccountPercent: new(30), GAccountCents: 36300, PaidCents: paidCents}

		transfers := invoiceterms.ListTransfers(invoice, model.InvoiceParties{})

		assert.Equal(t, expectedCents, [2]int64{transfers[0].AmountCents, transfers[1].AmountCents})
	}
}
