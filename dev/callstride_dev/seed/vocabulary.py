# fmt: off
FIRST_NAMES = [
    "Aisha", "Andre", "Beatriz", "Caleb", "Chloé", "Daniel", "Diego", "Emily", "Farah", "Gabriel",
    "Grace", "Hannah", "Imani", "Jamal", "José", "Kevin", "Laura", "Lucas", "Maya", "Marcus",
    "Nadia", "Noah", "Olivia", "Omar", "Priya", "Rachel", "Sofia", "Tomás", "Victor", "Zoe",
    "Aaron", "Abigail", "Adrian", "Alana", "Amir", "Bianca", "Brett", "Carmen", "Derek", "Ethan",
]
LAST_NAMES = [
    "Alvarez", "Bennett", "Brooks", "Castillo", "Chen", "Dubois", "Evans", "Fischer", "Garza",
    "Hayes", "Ibrahim", "Jensen", "Kowalski", "Lindqvist", "Morales", "Nguyen", "Ortiz", "Patel",
    "Reyes", "Sullivan", "Tanaka", "Vaughn", "Walker", "Young",
]
BRANDS = [
    "Atlas", "Northwind", "Harbor", "Cedar", "Summit", "Lone Oak", "Redbud", "Pecan Street",
    "Brazos", "Hill Country", "Trinity", "Mesquite",
]
TRADES = [
    "Homes", "Realty", "Dental", "Repairs", "Roofing", "Bakery", "Logistics", "Auto", "Fitness",
    "Plumbing", "Landscaping", "Veterinary",
]
STREETS = [
    "Elm St", "Oak Lawn Ave", "Lamar Blvd", "Main St", "Commerce St", "Preston Rd", "Franklin Ave",
    "Riverside Dr",
]
# fmt: on
TAGS = ["auto", "commercial", "home", "life", "referral", "trade show"]
# (city, telephone area code, postal codes)
CITIES = [
    ("Austin", "512", ["78701", "78702", "78703", "78704", "78745", "78751", "78757"]),
    ("Dallas", "214", ["75201", "75204", "75206", "75219"]),
    ("Houston", "713", ["77002", "77006", "77019"]),
    ("San Antonio", "210", ["78205", "78209", "78212"]),
    ("Plano", "972", ["75023", "75074"]),
    ("Waco", "254", ["76701", "76710"]),
]
