package invoicepdf

// Page geometry in millimetres.
const (
	pageWidth    = 210.0
	pageHeight   = 297.0
	margin       = 20.0
	contentWidth = pageWidth - 2*margin
	headerTop    = 16.0
	footerBottom = 286.0
	sectionGap   = 7.0
	panelPadding = 5.0
	cornerRadius = 2.0
	thinRule     = 0.2
	thickRule    = 0.4
)

var (
	contentColumn = column{margin, contentWidth, "L"}
	panelColumn   = column{margin + panelPadding, contentWidth - 2*panelPadding, "L"}
	leftColumn    = column{margin, 85, "L"}
	rightColumn   = column{margin + 90, 80, "R"}
)

type color struct{ red, green, blue int }

var (
	brandColor       = color{3, 105, 161}
	brandTintColor   = color{236, 246, 253}
	successColor     = color{20, 83, 45}
	successTintColor = color{220, 252, 231}
	primaryColor     = color{31, 41, 55}
	secondaryColor   = color{91, 100, 114}
	insetColor       = color{245, 247, 250}
	borderColor      = color{223, 227, 232}
	whiteColor       = color{255, 255, 255}
	blackColor       = color{0, 0, 0}
)

// textStyle has its size in points and its lineHeight in millimetres.
type textStyle struct {
	weight           string
	size, lineHeight float64
	color            color
}

var (
	watermarkStyle = textStyle{"B", 96, 40, primaryColor}
	titleStyle     = textStyle{"B", 26, 11, brandColor}
	companyStyle   = textStyle{"B", 15, 6.8, primaryColor}
	totalStyle     = textStyle{"B", 13, 6.5, primaryColor}
	amountDueStyle = textStyle{"B", 15, 7.6, brandColor}
	headingStyle   = textStyle{"B", 11, 5.8, primaryColor}
	paidStyle      = textStyle{"B", 11, 5.8, successColor}
	sectionStyle   = textStyle{"B", 9.5, 4.8, brandColor}
	addressStyle   = textStyle{"", 10, 5.2, primaryColor}
	boldStyle      = textStyle{"B", 9.5, 4.8, primaryColor}
	bodyStyle      = textStyle{"", 9.5, 4.8, primaryColor}
	labelStyle     = textStyle{"", 8.5, 4.8, secondaryColor}
	captionStyle   = textStyle{"", 8.5, 4.2, secondaryColor}
	footerStyle    = textStyle{"", 7.5, 3.8, secondaryColor}
)
